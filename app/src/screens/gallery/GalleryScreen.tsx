import {Screen} from '../../ui';

// Not built yet.
export function GalleryScreen() {
  return <Screen title="Gallery">{null}</Screen>;
}
