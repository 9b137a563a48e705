import { distanceM, outOfRangeMessage, type Assignment } from '@patrol/core';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button, Icon, Row, Text } from '@/components/ui';
import { radius, size } from '@/constants/theme';
import { useActiveShift } from '@/lib/hooks/shift/useShifts';
import { useGuidance, type Guidance } from '@/lib/hooks/patrol/useGuidance';
import { useFinishPatrol, useScanStop } from '@/lib/hooks/patrol/usePatrolActions';
import { useStartShift } from '@/lib/hooks/shift/useStartShift';
import { makeStyles } from '@/lib/hooks/ui/useTheme';
import { stopName, type Stop } from '@/lib/utils/patrolStops';
import { DemoWalk } from './DemoWalk';
import { ScanTag } from './ScanTag';

/**
 * After a check-in the button rests this long. It is about to mean something else, the next
 * checkpoint of an overlap or Finish patrol, and a gloved double tap must not reach that.
 */
const REST_MS = 1200;

function describe({ offered, target, fix, problem }: Guidance): string | null {
  if (offered) return `In range of ${stopName(offered)}`;
  return fix && target ? outOfRangeMessage(distanceM(fix, target)) : problem;
}

const Line = ({ children }: { children: string | null }): ReactElement => (
  <Text variant="label" align="center" numberOfLines={3}>
    {children}
  </Text>
);

function Confirmation({ stop }: { stop: Stop }): ReactElement {
  return (
    <>
      <Line>{stopName(stop)}</Line>
      <Row
        accessible
        role="status"
        aria-label="Checked in"
        justify="center"
        style={useStyles().done}
      >
        <Icon name="check-circle" size={28} />
        <Text variant="header">Checked in</Text>
      </Row>
    </>
  );
}

/** The one large button: Check in, then Finish patrol. */
export function RunFooter({ patrol, stops }: { patrol: Assignment; stops: Stop[] }): ReactElement {
  const guidance = useGuidance();
  const { target, offered } = guidance;
  const shift = useActiveShift().data;
  const startShift = useStartShift();
  const scan = useScanStop(patrol, guidance);
  const finish = useFinishPatrol(patrol, stops);
  const [tap, setTap] = useState<{ stop: Stop; saved: boolean } | null>(null);
  useEffect(() => {
    if (!tap?.saved) return;
    AccessibilityInfo.announceForAccessibility(`Checked in at ${tap.stop.label}`);
    const timer = setTimeout(() => setTap(null), REST_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  async function checkIn(): Promise<void> {
    if (!offered) return;
    let saved = false;
    setTap({ stop: offered, saved });
    try {
      saved = await scan(offered);
    } finally {
      setTap(saved ? { stop: offered, saved } : null);
    }
  }

  if (shift === null) {
    return (
      <>
        <Line>A patrol needs an active shift.</Line>
        <Button key="shift" large icon="play-arrow" label="Start shift" onPress={startShift} />
      </>
    );
  }
  if (tap?.saved) return <Confirmation stop={tap.stop} />;
  if (!target && !tap && patrol.startedAt) {
    return <Button key="finish" large icon="flag" label="Finish patrol" onPress={finish} />;
  }
  return (
    <>
      {target && <DemoWalk to={target} arrived={offered === target || tap !== null} />}
      {stops.some(({ tag }) => tag) && (
        <ScanTag
          patrol={patrol}
          stops={stops}
          onScanned={(stop) => setTap({ stop, saved: true })}
        />
      )}
      <Line>{tap ? `In range of ${stopName(tap.stop)}` : describe(guidance)}</Line>
      <Button
        large={!target?.tag}
        variant={target?.tag ? 'outlined' : 'solid'}
        icon="where-to-vote"
        label="Check in"
        disabled={!offered && !tap}
        onPress={checkIn}
      />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  done: { minHeight: size.largeTarget, borderRadius: radius.button, backgroundColor: colors.tint },
}));
