import { FieldMessage, IconButton, Row, Stack, Text } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { MAX_LONG_TEXT_LENGTH } from '../../functions/domain/limits';
import { messageSchema } from '../../functions/domain/schemas/messages';
import { useForm } from '../../hooks/useForm';
import { UnsavedChangesGuard } from '../shared/UnsavedChangesGuard';
import { MessageInput } from './MessageInput';
import { QuickReplies } from './QuickReplies';

const COUNTER_MIN_LENGTH = MAX_LONG_TEXT_LENGTH - 200;

function LengthStatus({ length, error }) {
  const { formatNumber } = useLocalization();
  if (length < COUNTER_MIN_LENGTH) return null;
  return (
    <Row gap="sm">
      <Stack flex={1}>
        <FieldMessage error={error} />
      </Stack>
      <Text variant="caption" color={length > MAX_LONG_TEXT_LENGTH ? 'danger' : 'textMuted'}>
        {`${formatNumber(length)}/${formatNumber(MAX_LONG_TEXT_LENGTH)}`}
      </Text>
    </Row>
  );
}

/** Owns the draft, so typing does not re-render the messages. Leaving with a draft asks first. */
export function Composer({ recipientName, onSend }) {
  const { t } = useLocalization();
  const form = useForm({
    schema: messageSchema,
    initialValues: { text: '' },
    onSubmit({ text }) {
      onSend(text);
      form.resetForm();
    },
  });
  const { value: draft, error, onChangeText } = form.getTextFieldProps('text');
  const { disabledReason } = form.submission;
  const hasDraft = draft.trim() !== '';

  return (
    <>
      {hasDraft ? null : <QuickReplies disabled={Boolean(disabledReason)} onSelect={onChangeText} />}
      <LengthStatus length={draft.length} error={error} />
      <Row gap="sm" align="end">
        <MessageInput
          value={draft}
          placeholder={
            recipientName ? t('chat.composer.placeholder', { name: recipientName }) : t('chat.composer.label')
          }
          onChangeText={onChangeText}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('chat.composer.send')}
          accessibilityHint={disabledReason}
          disabled={!hasDraft || Boolean(disabledReason)}
          onPress={form.submitForm}
        />
      </Row>
      <UnsavedChangesGuard form={{ ...form, isDirty: hasDraft }} />
    </>
  );
}
