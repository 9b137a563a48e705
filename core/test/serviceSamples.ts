import {
  describeAnswer,
  findServiceKind,
  MINUTE,
  newService,
  serviceStampInput,
  shownQuestions,
  toInstant,
  type LatLng,
  type ServiceDetails,
  type ServiceStamp,
} from '../src';

export const tapAt = (ms: number, place: LatLng): ServiceStamp =>
  serviceStampInput.parse({
    at: toInstant(ms),
    typed: false,
    lat: place.lat,
    lng: place.lng,
    accuracyM: 8,
  });

/**
 * A 15-minute service that may be submitted. Its first option answers each choice, and `given`
 * overrides that; every question that then shows is answered.
 */
export function completeService(
  kindKey: string,
  startMs: number,
  place: LatLng,
  given: ServiceDetails['answers'] = {},
): ServiceDetails {
  const kind = findServiceKind(kindKey);
  if (!kind) throw new Error(`No kind of service is called ${kindKey}.`);
  const answers = { ...given };
  for (const question of kind.questions) {
    const shown = shownQuestions({ kind: kindKey, answers }).includes(question);
    if (!shown || describeAnswer(question, answers) !== null) continue;
    if (question.type === 'choice') answers[question.key] = question.options[0]!.value;
    else answers[question.key] = question.type === 'yes_no' || `Typed for ${question.key}`;
  }
  return {
    ...newService(kindKey),
    start: tapAt(startMs, place),
    end: tapAt(startMs + 15 * MINUTE, place),
    rounds: kind.roundIntervalKey ? [tapAt(startMs + 10 * MINUTE, place)] : [],
    checklist: Object.fromEntries(
      kind.checklist.map(({ key }) => [
        key,
        { state: 'ok', note: '', photoId: null, incidentId: null },
      ]),
    ),
    answers,
    result: 'done',
  };
}
