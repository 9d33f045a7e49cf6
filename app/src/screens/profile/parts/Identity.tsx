import type {User} from '@companion/core';
import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import {useText} from '../../../hooks/useText';
import {askToSignIn} from '../../../navigation/signInGate';
import {radius, surface, useColors} from '../../../theme';
import {Button, Card, Fill, Icon, Row, Text} from '../../../ui';

export function Identity({user}: {user: User}) {
  return (
    <Card>
      <Row gap="lg">
        <View
          aria-hidden
          style={[styles.avatar, surface(useColors(), 'accent')]}>
          <Icon name="paw" size={32} ink="accent" />
          {user.avatarUrl ? (
            <Image
              source={user.avatarUrl}
              // On disk, it would outlast a sign-out.
              cachePolicy="memory"
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          ) : null}
        </View>
        <Fill>
          <Text variant="heading">{user.displayName}</Text>
        </Fill>
      </Row>
    </Card>
  );
}

export function SignInCard() {
  const {t} = useText();
  return (
    <Card>
      <Text ink="quiet">{t('welcome.signInLead')}</Text>
      <Button icon="login" label={t('common.signIn')} onPress={askToSignIn} />
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
  },
});
