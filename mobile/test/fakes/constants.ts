import { world } from './state';

export const ExecutionEnvironment = {
  Bare: 'bare',
  Standalone: 'standalone',
  StoreClient: 'storeClient',
};

export default {
  executionEnvironment: ExecutionEnvironment.Bare,
  get expoConfig() {
    return { name: 'Patrol', slug: 'patrol', version: '0.0.0', extra: world.device.build };
  },
};
