import views from '../../server/dev/photos/views.json';

export const SAMPLE_KINDS = ['clean', 'defect', 'wrong-room', 'too-dark'] as const;
export type SampleKind = (typeof SAMPLE_KINDS)[number];

type SampleView = (typeof views)[number];

function countSharedWords(caption: string, view: SampleView): number {
  const viewWords = view.caption.toLowerCase().split(' ');
  return caption
    .toLowerCase()
    .split(' ')
    .filter((word) => viewWords.includes(word)).length;
}

/** A caption that a Manager typed gets the view that shares the most words with it. */
function findView(caption: string): SampleView {
  return views.reduce((best, view) =>
    countSharedWords(caption, view) > countSharedWords(caption, best) ? view : best,
  );
}

/** Returns a path relative to server/dev/photos. */
export function getSamplePath(caption: string, kind: SampleKind): string {
  const { view, roomType } = findView(caption);
  switch (kind) {
    case 'clean':
    case 'defect':
      return `${view}/${kind}.jpg`;
    case 'wrong-room':
      return roomType === 'outdoor' ? 'basin/clean.jpg' : 'balcony-table/clean.jpg';
    case 'too-dark':
      return 'too-dark.jpg';
  }
}
