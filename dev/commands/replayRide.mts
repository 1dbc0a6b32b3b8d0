import { resolvePathArgument } from '@pedalane/server/commands/parseArguments';
import { OperatorError, runCommand } from '@pedalane/server/commands/runCommand';

import { getRemainingDistanceM, getStepIndex } from '@/lib/ride/selectors';
import { replayFixes, startRide } from '@/test/rideSimulation';

import { readFixes } from '../replay/readFixes';
import { readRouteOption } from '../replay/readRouteOption';

await runCommand(async () => {
  const [routePath, fixesPath, ...extraArguments] = process.argv.slice(2);
  if (!routePath || !fixesPath || extraArguments.length > 0)
    throw new OperatorError('Usage: npm run replay:ride -- ROUTE.json FIXES.jsonl');

  const option = await readRouteOption(resolvePathArgument(routePath));
  const fixes = await readFixes(resolvePathArgument(fixesPath));
  for (const { state } of replayFixes(startRide(option), fixes)) {
    const status = {
      remainingDistanceM: Math.round(getRemainingDistanceM(state)),
      stepIndex: getStepIndex(state),
      isOffRoute: state.deviation !== null,
      hasArrived: state.hasArrived,
    };
    console.log(JSON.stringify(status));
  }
});
