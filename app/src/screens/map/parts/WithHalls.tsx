import type {Hall} from '@companion/core';
import type {ReactNode} from 'react';
import {useCatalogue} from '../../../../data/catalogue/hooks';
import {useCatchUp} from '../../../../data/connection/hooks';
import {useText} from '../../../hooks/useText';
import {EmptyState, Pending, Screen, Scroll} from '../../../ui';

function NoHalls({loaded}: {loaded: boolean}) {
  const {t} = useText();
  const source = useCatchUp();
  return (
    <Screen title={t('common.map')}>
      <Scroll source={source}>
        {loaded ? (
          <EmptyState
            icon="map-outline"
            title={t('map.noHalls')}
            hint={t('map.noHallsHint')}
          />
        ) : (
          <Pending source={source} />
        )}
      </Scroll>
    </Screen>
  );
}

/** Stands in for the map until there is a hall to show. */
export function WithHalls({children}: {children(halls: Hall[]): ReactNode}) {
  const halls = useCatalogue()?.halls;
  return halls?.length ? children(halls) : <NoHalls loaded={!!halls} />;
}
