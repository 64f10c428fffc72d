import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Divider, IconButton, OptionSheet, Tick } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { BackHeader } from '../shared/BackHeader';
import { getBlockOption } from '../shared/getBlockOption';

function listMenuOptions(t, { counterpart, hasReceivedMessage }) {
  return [
    { value: 'booking', icon: 'ticket-outline', label: t('chat.menu.booking') },
    hasReceivedMessage && {
      value: 'reportMessage',
      icon: 'chatbubble-outline',
      label: t('chat.menu.reportMessage'),
      subtitle: t('chat.menu.reportMessageHint'),
    },
    counterpart.provider && { value: 'reportProfile', icon: 'flag-outline', label: t('chat.menu.reportProfile') },
    counterpart.id && getBlockOption(t, counterpart),
  ].filter(Boolean);
}

/** `onOpenSheet` receives the `sheet` prop of ChatSheet. */
export function ChatHeader({ booking, counterpart, lastReceivedMessageId, onOpenSheet }) {
  const navigation = useNavigation();
  const { t, formatDateTime, formatDetails } = useLocalization();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openBooking = () => navigation.navigate('BookingDetail', { bookingId: booking.id }, { pop: true });

  function handleSelect(optionValue) {
    if (optionValue === 'booking') openBooking();
    else onOpenSheet({ name: optionValue, messageId: lastReceivedMessageId });
  }

  return (
    <>
      <BackHeader
        title={counterpart.name}
        titleAccessory={counterpart.provider?.ticked ? <Tick /> : null}
        subtitle={formatDetails([booking.offerTitle, formatDateTime(booking.start)])}
        titleAction={{ accessibilityHint: t('chat.menu.booking'), onPress: openBooking }}
        trailing={
          <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setIsMenuOpen(true)} />
        }
      />
      <Divider />
      <OptionSheet
        isVisible={isMenuOpen}
        title={counterpart.name}
        options={listMenuOptions(t, { counterpart, hasReceivedMessage: Boolean(lastReceivedMessageId) })}
        onSelect={handleSelect}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
