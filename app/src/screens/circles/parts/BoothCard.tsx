import type {Booth} from '@companion/core';
import type {ReactNode} from 'react';
import {useHall} from '../../../../data/catalogue/hooks';
import {useText} from '../../../hooks/useText';
import {Card, Row, Text} from '../../../ui';
import {QueueFacts} from '../../queue/parts/QueueFacts';

export function BoothCard({
  booth,
  children,
}: {
  booth: Booth;
  children: ReactNode;
}) {
  const {local} = useText();
  const hall = useHall(booth.hall);
  return (
    <Card>
      <Row wrap>
        <Text variant="sheetTitle">{booth.code}</Text>
        <Text ink="quiet">{local(hall?.name ?? {})}</Text>
      </Row>
      <QueueFacts boothId={booth.id} />
      {children}
    </Card>
  );
}
