import { ReportSheet } from '../reports/ReportSheet';
import { BlockUserSheet } from '../shared/BlockUserSheet';

/** `sheet.name` is 'reportMessage' (with a `messageId`), 'reportProfile', 'block' or 'unblock'. */
export function ChatSheet({ sheet: { name, messageId }, counterpart, onClose }) {
  switch (name) {
    case 'reportMessage':
      return <ReportSheet targetType="message" targetId={messageId} onClose={onClose} />;
    case 'reportProfile':
      return <ReportSheet targetType="provider" targetId={counterpart.id} onClose={onClose} />;
    default:
      return <BlockUserSheet userId={counterpart.id} name={counterpart.name} operation={name} onClose={onClose} />;
  }
}
