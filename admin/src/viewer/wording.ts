const en = {
  title: 'Proof of payment',
  loading: 'Opening the proof…',
  controls: 'Viewer controls',
  document: 'Document',
  previousPage: 'Previous page',
  nextPage: 'Next page',
  page: (page: number, pages: number) => `Page ${page} of ${pages}`,
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  fit: 'fit to width',
  download: 'Download',
  retry: 'Try again',
  failures: {
    foreign:
      'This viewer only opens the proofs that are published here. Go back and choose one from its month.',
    missing: 'This proof was not found. Go back and choose one from its month.',
    takenDown: 'This proof was taken down. The page of its month says why.',
    unreachable: 'The proof could not be fetched. Check your connection, then try again.',
    undrawable: 'This device cannot show the proof. Download it to open it in another app.',
  },
};

const fr: typeof en = {
  title: 'Justificatif de paiement',
  loading: 'Ouverture du justificatif…',
  controls: 'Commandes de la visionneuse',
  document: 'Document',
  previousPage: 'Page précédente',
  nextPage: 'Page suivante',
  page: (page, pages) => `Page ${page} sur ${pages}`,
  zoomIn: 'Agrandir',
  zoomOut: 'Réduire',
  fit: 'ajuster à la largeur',
  download: 'Télécharger',
  retry: 'Réessayer',
  failures: {
    foreign:
      'Cette visionneuse n’ouvre que les justificatifs publiés ici. Revenez au mois pour en choisir un.',
    missing: 'Ce justificatif est introuvable. Revenez au mois pour en choisir un.',
    takenDown: 'Ce justificatif a été retiré. La page du mois en donne la raison.',
    unreachable: 'Le justificatif n’a pas pu être chargé. Vérifiez votre connexion, puis réessayez.',
    undrawable: 'Cet appareil ne peut pas afficher le justificatif. Téléchargez-le pour l’ouvrir ailleurs.',
  },
};

export const language = new URLSearchParams(location.search).get('lang') === 'fr' ? 'fr' : 'en';
export const wording = { en, fr }[language];
export type Failure = keyof typeof en.failures;
