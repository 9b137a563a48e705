import { isAndroid, native, world } from './state';

export const BatteryState = { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3, NOT_CHARGING: 4 };

export const getPowerStateAsync = () =>
  native(() => {
    const { level, charging, saving } = world.device.battery;
    const batteryState = charging ? BatteryState.CHARGING : BatteryState.UNPLUGGED;
    return { batteryLevel: Math.fround(level), batteryState, lowPowerMode: saving };
  });

export const isBatteryOptimizationEnabledAsync = () =>
  native(() => isAndroid && world.device.battery.optimised);
