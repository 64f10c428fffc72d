import { useNavigation } from '@react-navigation/native';

import { Avatar, Badge, Card, Icon, Row, Skeleton, SkeletonGroup, Stack, Text } from '../../components';
import { RADII } from '../../constants/theme';
import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';

const AVATAR_SIZE = 68;

export function IdentityCard() {
  const navigation = useNavigation();
  const { email, role, user } = useAuth();
  const { t } = useLocalization();

  return (
    <Card accessibilityHint={t('account.edit.title')} onPress={() => navigation.navigate('EditAccount')}>
      <Row gap="md">
        {user ? (
          <Avatar name={user.name} photoUrl={user.photoUrl} size={AVATAR_SIZE} />
        ) : (
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADII.pill} />
        )}
        <Stack flex={1} gap="xs">
          {user ? (
            <Text variant="heading" numberOfLines={2}>
              {user.name}
            </Text>
          ) : (
            <SkeletonGroup>
              <Skeleton width="60%" height={26} />
            </SkeletonGroup>
          )}
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {email}
          </Text>
          <Row>
            <Badge tone="info" label={t(`auth.roles.${role}`)} />
          </Row>
        </Stack>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Card>
  );
}
