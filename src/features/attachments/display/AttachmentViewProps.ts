import type { Attachment } from '@/api/generated';

export type AttachmentViewProps = {
  scopeId: string;
  attachment: Attachment;
  onLongPress: () => void;
};
