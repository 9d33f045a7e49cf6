/** Puts the event's catalogue and floor images into the app, for a first launch without signal. */
import {bundleEvent} from './native/bundledEvent';
import {reportingFailure, megabytes} from './native/command';
import {BUNDLED_EVENT} from './native/paths';
import {readAppSettings} from './native/settings';

await reportingFailure(async () => {
  const {apiUrl} = readAppSettings({release: false});
  const {catalogue, size} = await bundleEvent(apiUrl, BUNDLED_EVENT);
  const {halls, booths, circles} = catalogue;
  console.log(`Wrote ${megabytes(size)} from ${apiUrl} to app/bundled-event.`);
  console.log(
    `Halls: ${halls.length}, booths: ${booths.length}, Circles: ${circles.length}`,
  );
});
