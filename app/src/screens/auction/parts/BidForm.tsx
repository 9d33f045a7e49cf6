import {
  bidRefusal,
  formatMoney,
  minimumBid,
  parseMoney,
  type AuctionLot,
} from '@companion/core';
import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {usePlaceBidMutation} from '../../../../data/auction/api';
import {useNow} from '../../../../data/connection/hooks';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../hooks/useText';
import {Button, Sheet, showToast, Strip, TextField} from '../../../ui';
import {PriceLine} from './Lines';

/** This many times the minimum may be a slip of the thumb. */
const FAR_ABOVE = 2;

/** It stays mounted once time is up: a late bid may yet reopen the lot, and what was typed is kept. */
export function BidForm({lot, isLive}: {lot: AuctionLot; isLive: boolean}) {
  const {t, explain} = useText();
  const now = useNow(null);
  const [typed, setTyped] = useState('');
  const [stage, setStage] = useState<
    'typing' | 'faulted' | 'confirming' | 'sent'
  >('typing');
  const [placeBid] = usePlaceBidMutation();
  const {run, busy, failure, retry} = useAction(placeBid, {
    inline: true,
    onDone() {
      edit('');
      Keyboard.dismiss();
      showToast({title: t('auction.placed'), icon: 'gavel', tone: 'go'});
    },
  });

  const amount = parseMoney(typed);
  const minimum = formatMoney(minimumBid(lot));
  const refusal = amount === null ? null : bidRefusal(lot, amount, now);
  const resend = stage === 'sent' ? retry : undefined;
  const errors = {
    typing: null,
    faulted:
      amount === null
        ? t('auction.notAnAmount', {example: minimum})
        : refusal && explain(refusal.body),
    confirming: null,
    sent: failure && explain(failure),
  };

  function edit(text: string) {
    setTyped(text);
    setStage('typing');
  }

  function send(baht: string) {
    setStage('sent');
    void run({id: lot.id, body: {amount: baht}});
  }

  function submit() {
    if (resend) {
      resend();
    } else if (amount === null || refusal) {
      setStage('faulted');
    } else if (Number(amount) >= FAR_ABOVE * Number(minimumBid(lot))) {
      Keyboard.dismiss();
      setStage('confirming');
    } else {
      send(amount);
    }
  }

  return (
    isLive && (
      <>
        <PriceLine label={t('auction.minimumBid')} amount={minimumBid(lot)} />
        <TextField
          label={t('auction.amount')}
          inputMode="decimal"
          maxLength={20}
          readOnly={busy}
          value={typed}
          onChangeText={edit}
          error={errors[stage]}
          action={
            <Button
              style={styles.button}
              label={t(resend ? 'common.retry' : 'auction.bid')}
              busy={busy}
              onPress={submit}
            />
          }
        />
        {stage === 'confirming' && amount !== null && (
          <Sheet
            title={t('auction.confirm', {amount: formatMoney(amount)})}
            onClose={() => setStage('typing')}
            confirm={{label: t('auction.bid'), onPress: () => send(amount)}}>
            <Strip tone="gold" text={t('auction.farAbove', {minimum})} />
          </Sheet>
        )}
      </>
    )
  );
}

const styles = StyleSheet.create({button: {minWidth: '33%', maxWidth: '55%'}});
