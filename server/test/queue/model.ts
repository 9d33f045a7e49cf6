const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

const inLine = card => card.status === 'waiting' || card.status === 'near';
const active = card => inLine(card) || card.status === 'called';
/** The day turns at 04:00 in Bangkok, which is 21:00 in UTC. */
const dayOf = time => Math.floor((time + 3 * HOUR) / (24 * HOUR));

/**
 * The queue's rules over plain lists, sharing no code with the product. Each
 * action returns `ok`, the reason for its refusal, or a scan's result.
 */
export class Model {
  constructor(booths, time) {
    this.time = time;
    this.booths = Array.from({length: booths}, () => ({
      open: true,
      serving: 0,
      last: null,
      cards: [],
    }));
  }

  cardsOf(user) {
    return this.booths
      .flatMap(booth => booth.cards)
      .filter(card => card.user === user);
  }

  peopleAhead(card) {
    return inLine(card)
      ? card.booth.cards.slice(0, card.number - 1).filter(inLine).length
      : 0;
  }

  moveTo(booth, number) {
    booth.serving = number;
    for (const card of booth.cards.filter(inLine)) {
      if (card.number === number) {
        Object.assign(card, {status: 'called', calledAt: this.time});
        card.alerts.push('called');
      } else if (card.status === 'waiting' && card.number - number <= 3) {
        card.status = 'near';
        card.alerts.push('near');
      }
    }
    return 'ok';
  }

  join(booth, user) {
    const held = this.cardsOf(user).filter(active);
    if (held.some(card => card.booth === booth)) return 'already_in_queue';
    if (!booth.open) return 'queue_closed';
    if (booth.cards.length >= (booth.last ?? Infinity)) return 'queue_full';
    if (held.length === 3) return 'too_many_cards';
    booth.cards.push({
      booth,
      user,
      number: booth.cards.length + 1,
      status: 'waiting',
      alerts: [],
    });
    return this.moveTo(booth, booth.serving);
  }

  cancel(card) {
    if (!inLine(card)) return 'cannot_cancel';
    card.status = 'cancelled';
    return 'ok';
  }

  call(booth, shown, number) {
    if (shown !== booth.serving) return 'queue_moved';
    if (shown === booth.cards.length) return 'queue_empty';
    return [shown + 1, booth.cards.find(inLine)?.number].includes(number)
      ? this.moveTo(booth, number)
      : 'queue_moved';
  }

  skip(card) {
    if (card.status !== 'called') return 'card_not_called';
    card.status = 'noshow';
    this.call(card.booth, card.number, card.number + 1);
    return 'ok';
  }

  scan(card, booth) {
    if (card.booth !== booth) return 'wrong_booth';
    if (card.status === 'served') return 'already_used';
    if (card.status !== 'called') return 'invalid';
    card.status = 'served';
    return 'valid';
  }

  serve(card) {
    if (!['called', 'noshow'].includes(card.status)) return 'card_not_called';
    card.status = 'served';
    return 'ok';
  }

  configure(booth, open, last) {
    Object.assign(booth, {open, last});
    return 'ok';
  }

  end(booth) {
    for (const card of booth.cards.filter(inLine)) {
      card.status = 'cancelled';
      card.alerts.push('queue_ended');
    }
    booth.serving = booth.cards.length;
    return this.configure(booth, false, null);
  }

  wait(minutes) {
    const before = dayOf(this.time);
    this.time += minutes * MINUTE;
    for (const booth of this.booths) {
      for (const card of booth.cards) {
        if (
          card.status === 'called' &&
          this.time >= card.calledAt + 10 * MINUTE
        ) {
          card.status = 'noshow';
        }
      }
      if (dayOf(this.time) > before && booth.serving < booth.cards.length) {
        this.end(booth);
      }
    }
    return 'ok';
  }
}
