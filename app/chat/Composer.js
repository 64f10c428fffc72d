import { FieldMessage, IconButton, Row, Text } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { MAX_LONG_TEXT_LENGTH } from '../../functions/domain/limits';
import { messageSchema } from '../../functions/domain/schemas/messages';
import { useForm } from '../../hooks/useForm';
import { UnsavedChangesGuard } from '../shared/UnsavedChangesGuard';
import { MessageInput } from './MessageInput';
import { QuickReplies } from './QuickReplies';

const COUNTER_MIN_LENGTH = MAX_LONG_TEXT_LENGTH - 200;

function LengthCounter({ length }) {
  const { formatNumber } = useLocalization();
  if (length < COUNTER_MIN_LENGTH) return null;
  return (
    <Text variant="caption" color={length > MAX_LONG_TEXT_LENGTH ? 'danger' : 'textMuted'}>
      {`${formatNumber(length)}/${formatNumber(MAX_LONG_TEXT_LENGTH)}`}
    </Text>
  );
}

/** Owns the draft, so typing does not re-render the messages. Leaving with a draft or an unsent message asks first. */
export function Composer({ recipientName, hasUnsentMessage, onSend }) {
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
      {hasDraft ? (
        <FieldMessage error={error} />
      ) : (
        <QuickReplies disabled={Boolean(disabledReason)} onSelect={onChangeText} />
      )}
      <LengthCounter length={draft.length} />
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
      <UnsavedChangesGuard form={{ ...form, isDirty: hasDraft || hasUnsentMessage }} />
    </>
  );
}
