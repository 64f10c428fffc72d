import { memo } from 'react';

import { Card, Divider } from '../../../components';
import { getCoverSpotCode } from '../../shared/getCoverSpotCode';
import { PhotoField } from '../../shared/PhotoField';

export const ProfileImages = memo(function ProfileImages({ provider }) {
  return (
    <Card gap="md">
      <PhotoField name={provider.displayName} photoUrl={provider.photoUrl} />
      <Divider />
      <PhotoField kind="cover" spotCode={getCoverSpotCode(provider.id)} photoUrl={provider.coverUrl} />
    </Card>
  );
});
