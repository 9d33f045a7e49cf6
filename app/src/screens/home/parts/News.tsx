import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {selectNews} from '../../../../data/notifications/newsSlice';
import {useAppSelector} from '../../../../store/hooks';
import {useMoment} from '../../../hooks/useMoment';
import {useText} from '../../../hooks/useText';
import {space} from '../../../theme';
import {Button, Card, Divider, Pill, Row, Text} from '../../../ui';
import {CATEGORY_LOOKS} from '../../inbox/parts/categoryLooks';

const LATEST = 3;

export function News() {
  const {t, local} = useText();
  const moment = useMoment();
  const news = useAppSelector(selectNews);
  const [limit, setLimit] = useState(LATEST);
  return (
    news && (
      <>
        <Divider label={t('alerts.news')} />
        {news.slice(0, limit).map(({id, category, title, body, createdAt}) => (
          <Card key={id} accessible style={styles.item}>
            <Row wrap gap="sm">
              {category === 'important' && (
                <Pill
                  {...CATEGORY_LOOKS.important}
                  label={t('alerts.important')}
                />
              )}
              <Text variant="caption" ink="quiet">
                {moment(createdAt)}
              </Text>
            </Row>
            <Text variant="strong">{local(title)}</Text>
            <Text variant="small" ink="quiet">
              {local(body)}
            </Text>
          </Card>
        ))}
        {news.length === 0 && (
          <Text ink="quiet" centred>
            {t('home.noNews')}
          </Text>
        )}
        {news.length > limit && (
          <Button
            kind="plain"
            label={t('home.moreNews')}
            onPress={() => setLimit(Infinity)}
          />
        )}
      </>
    )
  );
}

const styles = StyleSheet.create({item: {gap: space.xs}});
