import type { notifications as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof english> = {
  title: 'Notifications',
  settings: 'Réglages des notifications',
  dismiss: 'Fermer la notification',
  newAt: 'Nouveau · {{time}}',
  empty: {
    title: 'Rien de nouveau',
    text: 'Les demandes, les invitations et les nouvelles de vos Moments apparaîtront ici.',
    action: 'Trouver un Moment',
  },
  tellMe: 'Me prévenir pour',
  stillInInbox: 'Ce que vous désactivez arrive quand même dans vos notifications, sans bruit.',
  topics: {
    messages: 'Messages',
    requests: 'Demandes',
    acceptances: 'Réponses et nouveaux participants',
    invitations: 'Invitations',
    changes: 'Changements et annulations',
    reminders: 'Rappels',
    stayInTouch: 'Garder le contact après un Moment',
    alerts: 'Mes alertes de proximité',
    account: 'Mon compte',
  },
  push: {
    offer: 'Recevez les messages et les changements de programme même quand l’appli est fermée.',
    allow: 'Activer les notifications',
    denied:
      'Les notifications sont bloquées sur ce téléphone\u00a0: elles ne s’affichent que dans l’appli.',
    deniedInBrowser:
      'Les notifications sont bloquées\u00a0: elles ne s’affichent que dans l’appli. Autorisez-les pour ce site dans les réglages du navigateur.',
    unsupported: 'Ici, les notifications ne s’affichent que lorsque l’appli est ouverte.',
    install:
      'Ce navigateur n’affiche les notifications que lorsque l’appli est ouverte. Sur iPhone, touchez Partager, puis Sur l’écran d’accueil, pour les recevoir à tout moment.',
  },
  release: { ready: 'Une nouvelle version est prête.', reload: 'Recharger' },
};
