import {Screen} from '../../ui';

// Not built yet.
export function ArtworkScreen() {
  return <Screen title="Artwork">{null}</Screen>;
}
