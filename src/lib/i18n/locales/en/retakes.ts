export const retakes = {
  title: 'Retakes',
  notificationChannel: 'Retakes and reviews',
  emptyTitle: 'No retakes',
  emptyDescription: 'When a manager asks for new photos of a room, the request appears here.',
  offlineTitle: "You're offline.",
  offlineMessage: 'These retakes are saved on this phone, so you can still do them.',
  photoLabel: 'Last photo of {{room}}',
  start_one: 'Retake {{count}} photo',
  start_other: 'Retake {{count}} photos',
  startLabel: '{{action}}: {{room}}, {{listing}}',
  waitingToUpload: 'All done. The new photos upload on their own.',
  referencesTitle: 'How it should look',
  viewInspection: 'View inspection',
  closed: {
    fulfilled: { title: 'This retake is done', description: 'The new photos have already arrived.' },
    canceled: {
      title: 'This retake is no longer needed',
      description: 'A manager canceled it or gave it to someone else.',
    },
  },
} as const;
