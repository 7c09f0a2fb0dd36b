import { deleteMediaAsset } from '@combat/contract/admin';
import { HardDrive, RadioTower, Upload } from 'lucide-react';

import type { ConsolePage } from '../../console-page';
import { BroadcastList } from './broadcast-list';
import { BroadcastPage } from './broadcast-page';
import { RecordingList } from './recording-list';
import { UploadList } from './upload-list';

export const broadcastPages: ConsolePage[] = [
  {
    name: 'broadcasts',
    label: 'Broadcasts',
    icon: RadioTower,
    access: 'editor',
    routes: { list: BroadcastList, show: BroadcastPage, recordRepresentation: 'name' },
  },
  {
    name: 'uploads',
    label: 'Uploads',
    icon: Upload,
    access: 'editor',
    routes: { list: UploadList },
  },
  {
    name: 'media-assets',
    label: 'Recordings',
    icon: HardDrive,
    access: deleteMediaAsset.access,
    routes: { list: RecordingList },
  },
];
