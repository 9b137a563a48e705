import * as Battery from 'expo-battery';
import type { Power } from './types';

export async function readPower(): Promise<Power> {
  const { batteryLevel, batteryState, lowPowerMode } = await Battery.getPowerStateAsync();
  const { CHARGING, FULL } = Battery.BatteryState;
  return {
    percent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
    charging: batteryState === CHARGING || batteryState === FULL,
    saving: lowPowerMode,
    restricted: await Battery.isBatteryOptimizationEnabledAsync(),
  };
}
