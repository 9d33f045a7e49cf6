import type {Ticket} from '@companion/core';
import clamp from 'lodash/clamp';
import {useWindowDimensions, View} from 'react-native';
import {selectUser} from '../../../../data/account/slice';
import {useCatalogue} from '../../../../data/catalogue/hooks';
import {useAppSelector} from '../../../../store/hooks';
import {useBrightScreen} from '../../../hooks/useBrightScreen';
import {useMoment} from '../../../hooks/useMoment';
import {useText} from '../../../hooks/useText';
import {space} from '../../../theme';
import {Pass, PassCode, Text} from '../../../ui';

const LOOKS = {
  valid: {icon: 'check-decagram', tone: 'go', loud: true},
  used: {icon: 'check-all', tone: 'neutral'},
  void: {icon: 'cancel', tone: 'urgent'},
} as const;

/** The status bar, the header, the top of the pass and the tabs. */
const AROUND_THE_QR = 360;
const SMALLEST_QR = 200;

/** With the largest QR that fits the screen. */
export function TicketPass({ticket}: {ticket: Ticket}) {
  const {code, type, status, usedAt} = ticket;
  const {width, height} = useWindowDimensions();
  const widest = width - 2 * (space.margin + space.lg);
  const qrSize = clamp(height - AROUND_THE_QR, SMALLEST_QR, widest);
  const {t, local} = useText();
  const moment = useMoment();
  const holder = useAppSelector(state => selectUser(state)?.displayName);
  const eventName = local(useCatalogue()?.eventName ?? {});
  const showsCode = status !== 'void';
  useBrightScreen(showsCode);
  return (
    <Pass
      {...LOOKS[status]}
      title={t(`tickets.${status}`)}
      aside={
        usedAt && (
          <Text variant="label" ink="quiet" maxFontSizeMultiplier={1.3}>
            {moment(usedAt)}
          </Text>
        )
      }
      stub={
        <>
          {showsCode && (
            <PassCode value={code} size={qrSize} label={t('tickets.qr')} />
          )}
          <Text variant="small" centred>
            {t(`tickets.${status}Hint`)}
          </Text>
        </>
      }>
      <View accessible>
        <Text variant="caption" ink="quiet" centred>
          {eventName || t('tickets.entry')}
        </Text>
        <Text variant="sheetTitle" centred numberOfLines={2}>
          {holder}
        </Text>
        <Text variant="strong" ink="accent" centred>
          {type}
        </Text>
      </View>
    </Pass>
  );
}
