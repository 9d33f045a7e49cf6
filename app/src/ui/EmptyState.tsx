import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {toFailure} from '../../store/failure';
import {useRefetch} from '../hooks/useRefetch';
import {useText} from '../hooks/useText';
import {radius, space, useColors} from '../theme';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: {label: string; onPress(): void};
}

export function EmptyState({icon, title, hint, action}: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={64} ink="quiet" />
      <Text variant="heading" centred>
        {title}
      </Text>
      {hint ? (
        <Text variant="small" ink="quiet" centred>
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

/** A query hook's result, or `useCatchUp()` for what the phone keeps. */
export interface Source {
  error?: unknown;
  refetch(): unknown;
}

/** Stands in for what has yet to arrive: a spinner, or the failure and a retry. */
export function Pending({source: {error, refetch}}: {source: Source}) {
  const {t, explain} = useText();
  const colors = useColors();
  const [retrying, retry] = useRefetch(refetch);
  return error && !retrying ? (
    <EmptyState
      icon="cloud-alert-outline"
      title={t('common.notLoaded')}
      hint={explain(toFailure(error))}
      action={{label: t('common.retry'), onPress: retry}}
    />
  ) : (
    <ActivityIndicator
      size="large"
      color={colors.accent.fill}
      aria-label={t('common.loading')}
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xl,
    paddingHorizontal: space.margin,
  },
  action: {
    marginTop: space.lg,
    paddingHorizontal: 24,
    borderRadius: radius.round,
  },
});
