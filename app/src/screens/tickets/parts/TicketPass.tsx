import type {Ticket} from '@companion/core';
import {View} from 'react-native';
import {selectUser} from '../../../../data/account/slice';
import {useCatalogue} from '../../../../data/catalogue/hooks';
import {useAppSelector} from '../../../../store/hooks';
import {useBrightScreen} from '../../../hooks/useBrightScreen';
import {useMoment} from '../../../hooks/useMoment';
import {useText} from '../../../hooks/useText';
import {Icon, Pass, PassCode, Text} from '../../../ui';

const LOOKS = {
  valid: {icon: 'check-decagram', tone: 'go', loud: true},
  used: {icon: 'check-all', tone: 'neutral'},
  void: {icon: 'cancel', tone: 'urgent'},
} as const;

interface Props {
  ticket: Ticket;
  qrSize: number;
  /** Shows that a tap fills the screen. */
  expandable?: boolean;
}

export function TicketPass({
  ticket: {code, type, status, usedAt},
  qrSize,
  expandable,
}: Props) {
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
        <>
          {usedAt && (
            <Text variant="label" ink="quiet" maxFontSizeMultiplier={1.3}>
              {moment(usedAt)}
            </Text>
          )}
          {expandable && (
            <Icon
              name="arrow-expand"
              ink={status === 'valid' ? 'onFill' : 'quiet'}
            />
          )}
        </>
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
