import { FileUp } from 'lucide-react';

import type { ConsolePage } from '../../console-page';
import { ImportPage } from './import-page';
import { UploadPage } from './upload-page';

export const importPages: ConsolePage[] = [
  {
    name: 'imports',
    label: 'Import',
    icon: FileUp,
    access: 'editor',
    routes: { list: UploadPage, edit: ImportPage },
  },
];
