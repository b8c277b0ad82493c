import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  findClearanceOpeningMs,
  getClearanceAction,
  getLogAction,
} from '../../domain/clearance/planActions';
import type { Plan } from '../../types/api';
import { LandedButton } from '../flight-log/LandedButton';
import { ClearanceOpeningNote } from './ClearanceOpeningNote';
import { OpenClearanceButton } from './OpenClearanceButton';

interface NextFlightActionProps {
  plan: Plan;
  nowMs: number;
  isTakeOffForbidden: boolean;
}

/** A flight with a clearance records its landings on the clearance screen. */
export function NextFlightAction({
  plan,
  nowMs,
  isTakeOffForbidden,
}: NextFlightActionProps): ReactElement {
  const opensAtMs = findClearanceOpeningMs(plan, nowMs);

  if (opensAtMs !== null) {
    return (
      <View className="border-t border-border px-4 py-3">
        <ClearanceOpeningNote opensAtMs={opensAtMs} nowMs={nowMs} />
      </View>
    );
  }
  if (getClearanceAction(plan) === null && getLogAction(plan, nowMs) === 'land') {
    return (
      <View className="m-3">
        <LandedButton plan={plan} />
      </View>
    );
  }
  return (
    <OpenClearanceButton
      plan={plan}
      variant={isTakeOffForbidden ? 'secondary' : 'primary'}
      className="m-3"
    />
  );
}
