import {
  clickButton,
  openSeedRun,
  startOfflineInspection,
  submitOfflineInspection,
  takePhotos,
} from '../capture-steps';
import type { Scenario, ScenarioContext } from '../scenario';

async function fillProblemReport(context: ScenarioContext): Promise<void> {
  const { page, t } = context;
  await startOfflineInspection(context);
  await clickButton(context, t('inspections.problem.add'));
  await clickButton(context, t('inspections.problem.kinds.damage'));
  await page.getByLabel(t('inspections.problem.details')).fill(t('inspections.problem.examples.damage'));
  await clickButton(context, t('inspections.problem.addPhoto'));
  await takePhotos(context, 1);
}

export const scenarios: Scenario[] = [
  { name: 'inspection-run.first-room', login: 'reporter', run: startOfflineInspection },
  {
    name: 'inspection-run.later-room',
    login: 'reporter',
    run: (context) => openSeedRun(context, ['flagged', 'passed', 'comparing', 'pending', 'pending']),
  },
  { name: 'inspection-run.flagged-room', login: 'reporter', run: (context) => openSeedRun(context, ['flagged']) },
  { name: 'inspection-run.ready-to-submit', login: 'reporter', run: (context) => openSeedRun(context, ['passed']) },
  { name: 'inspection-run.waiting-to-upload', login: 'reporter', run: submitOfflineInspection },
  {
    name: 'inspection-run.submitted',
    login: 'reporter',
    run: (context) => openSeedRun(context, ['passed'], { submittedAt: new Date().toISOString() }),
  },
  { name: 'inspection-run.problem-report', login: 'reporter', run: fillProblemReport },
  {
    name: 'inspection-run.problem-added',
    login: 'reporter',
    async run(context) {
      await fillProblemReport(context);
      await clickButton(context, context.t('inspections.problem.save'));
    },
  },
  {
    name: 'inspection-run.discarded',
    login: 'reporter',
    run: (context) => openSeedRun(context, [], { discardedAt: new Date().toISOString() }),
  },
];
