import { useNavigation } from '@react-navigation/native';

import { Header } from '../../components';

export function BackHeader(headerProps) {
  const navigation = useNavigation();
  return <Header onBack={navigation.goBack} {...headerProps} />;
}
