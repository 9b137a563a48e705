import '@/lib/schemas/withoutEval';
import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { prepareNotifications } from '@/lib/services/device/notifications';
import { defineTrackingTask } from '@/lib/services/device/tracking';
import { openRuntime } from '@/lib/services/runtime';

// The system can start the app for a location event alone, with no screen ever mounted.
prepareNotifications();
defineTrackingTask(async (fixes) => (await openRuntime()).onFixes(fixes));

registerRootComponent(App);
