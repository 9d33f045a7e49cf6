import {useMemo} from 'react';
import {selectBoothLookup} from '../../../data/catalogue/indexes';
import {useAppSelector} from '../../../store/hooks';
import type {ScreenProps} from '../../navigation/routes';
import {VenueMap} from './parts/VenueMap';
import {WithHalls} from './parts/WithHalls';

export function BoothMapScreen({route: {params}}: ScreenProps<'BoothMap'>) {
  const lookUp = useAppSelector(selectBoothLookup);
  const boothId = useMemo(() => lookUp?.(params.code)?.id, [lookUp, params]);
  // Following a link again makes new params, and so shows its booth again.
  const link = useMemo(() => ({code: params.code, boothId}), [params, boothId]);
  return (
    <WithHalls>{halls => <VenueMap halls={halls} link={link} />}</WithHalls>
  );
}
