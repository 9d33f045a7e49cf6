import type {Ticket} from '@companion/core';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useText} from '../../../hooks/useText';
import {space} from '../../../theme';
import {Chip, ChipRow, Touchable} from '../../../ui';
import {TicketPass} from './TicketPass';

const QR_SIZE = 200;

/**
 * One QR at a time, which changes only at a tap: otherwise the gate's scanner,
 * still pointed at the phone, would use up the next ticket too.
 */
export function EntryTickets({tickets}: {tickets: Ticket[]}) {
  const {t} = useText();
  const navigation = useNavigation();
  const [chosenId, choose] = useState(
    tickets.find(({status}) => status === 'valid')?.id,
  );
  const shown = tickets.find(({id}) => id === chosenId) ?? tickets[0];
  return (
    shown && (
      <>
        {tickets.length > 1 && (
          <View role="radiogroup" style={styles.choices}>
            <ChipRow>
              {tickets.map((ticket, index) => (
                <Chip
                  key={ticket.id}
                  role="radio"
                  label={`${index + 1} · ${ticket.type}`}
                  active={ticket === shown}
                  onPress={() => choose(ticket.id)}
                />
              ))}
            </ChipRow>
          </View>
        )}
        <Touchable
          accessibilityHint={t('tickets.fullScreen')}
          onPress={() => navigation.navigate('Ticket', {ticketId: shown.id})}>
          <TicketPass ticket={shown} qrSize={QR_SIZE} expandable />
        </Touchable>
      </>
    )
  );
}

const styles = StyleSheet.create({choices: {marginHorizontal: -space.margin}});
