import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton, OptionSheet } from '../../../components';
import { useAuth } from '../../../context/AuthContext';
import { useLocalization } from '../../../context/LocalizationContext';
import { ReportSheet } from '../../reports/ReportSheet';
import { BlockUserSheet } from '../../shared/BlockUserSheet';
import { getBlockOption } from '../../shared/getBlockOption';

export function ProfileMenu({ provider }) {
  const navigation = useNavigation();
  const { role, user } = useAuth();
  const { t } = useLocalization();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const reportOption = { value: 'report', icon: 'flag-outline', label: t('profile.menu.report') };
  const blockOption = getBlockOption(t, { isBlocked: user?.blockedUserIds.includes(provider.id) });

  function handleSelect(optionValue) {
    if (role) setOpenSheetName(optionValue);
    else navigation.navigate('Welcome');
  }

  return (
    <>
      <IconButton
        variant="onImage"
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setOpenSheetName('menu')}
      />
      <OptionSheet
        isVisible={openSheetName === 'menu'}
        title={provider.displayName}
        options={[reportOption, blockOption]}
        onSelect={handleSelect}
        onClose={closeSheet}
      />
      {openSheetName === 'report' ? (
        <ReportSheet targetType="provider" targetId={provider.id} onClose={closeSheet} />
      ) : null}
      {openSheetName === 'block' || openSheetName === 'unblock' ? (
        <BlockUserSheet
          userId={provider.id}
          name={provider.displayName}
          operation={openSheetName}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
