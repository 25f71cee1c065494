// The system may start the app with no screen, and then no route is ever loaded. So background work is set up here.
import 'expo-router/entry';

import { sendUnsentWork } from '@/features/session/send-unsent-work';
import { runInBackground } from '@/platform/background';
import { deleteWorkingPhotos } from '@/platform/photos';

runInBackground(sendUnsentWork);
deleteWorkingPhotos();
