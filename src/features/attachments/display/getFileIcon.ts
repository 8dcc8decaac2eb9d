import { FileIcon } from 'phosphor-react-native/src/icons/File';
import { FileAudioIcon } from 'phosphor-react-native/src/icons/FileAudio';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { FileVideoIcon } from 'phosphor-react-native/src/icons/FileVideo';
import { FileZipIcon } from 'phosphor-react-native/src/icons/FileZip';

import type { IconComponent } from '@/components/Icon';

const ICONS_BY_MIME_PATTERN: [RegExp, IconComponent][] = [
  [/pdf$/, FilePdfIcon],
  [/^audio/, FileAudioIcon],
  [/^video/, FileVideoIcon],
  [/zip|compressed|x-tar/, FileZipIcon],
  [/^text|document|msword/, FileTextIcon],
];

export function getFileIcon(mime: string): IconComponent {
  return ICONS_BY_MIME_PATTERN.find(([pattern]) => pattern.test(mime))?.[1] ?? FileIcon;
}
