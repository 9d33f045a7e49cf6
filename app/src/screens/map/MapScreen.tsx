import {VenueMap} from './parts/VenueMap';
import {WithHalls} from './parts/WithHalls';

export function MapScreen() {
  return <WithHalls>{halls => <VenueMap halls={halls} />}</WithHalls>;
}
