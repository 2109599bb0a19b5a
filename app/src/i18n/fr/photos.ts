import type { photos as english } from '../en/photos';
import type { Translation } from '../translation';

export const photos: Translation<typeof english> = {
  label: 'Photos',
  hint: 'Votre photo principale reste floue jusqu’à 3\u00a0croisements ou un Moment partagé. Seuls vos contacts voient les autres.',
  add: 'Ajouter une photo',
  take: 'Prendre une photo',
  sample: 'Utiliser une image d’exemple',
  main: 'Principale',
  mainOf: 'Photo principale, 1 sur {{total}}',
  numbered: 'Photo {{number}} sur {{total}}',
  sending: 'Envoi de votre photo',
  percent: '{{percent}}\u00a0%',
  makeMain: 'En faire ma photo principale',
  earlier: 'Avancer d’une place',
  later: 'Reculer d’une place',
  replace: 'Remplacer',
  remove: 'Supprimer',
  removeTitle: 'Supprimer cette photo\u00a0?',
  removeText: 'Elle sera effacée de votre profil et du serveur.',
  removeConfirm: 'Supprimer la photo',
  unreadable: 'Impossible d’ouvrir cette image. Essayez-en une autre.',
  cameraDenied: 'Proximity n’a pas accès à l’appareil photo.',
};
