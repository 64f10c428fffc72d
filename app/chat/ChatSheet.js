import { ReportSheet } from '../reports/ReportSheet';
import { BlockSheet } from '../search/profile/BlockSheet';

/** `sheet.name` is 'reportMessage' (with a `messageId`), 'reportProfile', 'block' or 'unblock'. */
export function ChatSheet({ sheet: { name, messageId }, counterpart, onClose }) {
  if (name === 'reportMessage') return <ReportSheet targetType="message" targetId={messageId} onClose={onClose} />;
  if (name === 'reportProfile')
    return <ReportSheet targetType="provider" targetId={counterpart.id} onClose={onClose} />;
  return (
    <BlockSheet provider={{ id: counterpart.id, displayName: counterpart.name }} operation={name} onClose={onClose} />
  );
}
