import type {Ticket} from '@companion/core';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../theme';
import {Chip, ChipRow} from '../../../ui';
import {TicketPass} from './TicketPass';

/**
 * One QR at a time, which changes only at a tap: otherwise the gate's scanner,
 * still pointed at the phone, would use up the next ticket too.
 */
export function EntryTickets({tickets}: {tickets: Ticket[]}) {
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
        <TicketPass ticket={shown} />
      </>
    )
  );
}

const styles = StyleSheet.create({choices: {marginHorizontal: -space.margin}});
