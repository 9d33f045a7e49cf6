/** A new booth with its staff, and `count` holders in line. `holders[n]` and `cards[n]` go by card number. */
export async function openLine(venue, count) {
  const id = await venue.booth();
  const staff = await venue.staff({boothIds: [id]});
  const holders = [null, ...(await venue.attendees(count))];
  const cards = [null];
  for (const holder of holders.slice(1)) {
    cards.push(await holder.joinQueue({id}));
  }
  return {
    id,
    staff,
    holders,
    cards,
    card: async number =>
      (await holders[number].myCards()).find(
        card => card.id === cards[number].id,
      ),
    alerts: async number =>
      (await holders[number].inbox()).map(item => item.kind).reverse(),
    cancel: (...numbers) =>
      Promise.all(
        numbers.map(number =>
          holders[number].cancelCard({id: cards[number].id}),
        ),
      ),
    scan: number => staff.scan({body: {code: cards[number].code, boothId: id}}),
    skip: number => staff.skipNoShow({id, body: {number}}),
    console: () => staff.boothConsole({id}),
    configure: body => staff.configureQueue({id, body}),
    newcomer: async () => (await venue.attendee()).joinQueue({id}),
    async next(times = 1) {
      let state = await staff.boothConsole({id});
      while (times-- > 0) {
        state = await staff.callNext({
          id,
          body: {expectedNowServing: state.nowServing},
        });
      }
      return state;
    },
  };
}
