/** Model-written, and read by no lawyer. */
export const TERMS = {
  en: `## The service

Charity Run records your runs, walks and hikes, and turns them into points for your House. An account is for one person. You can delete yours in Profile at any time.

## Points and donations

A portion of revenue is donated monthly; amounts depend on revenue. Points decide how that portion is split between the Houses. They do not enlarge it, and have no money value. We make the donations, and publish them with their proofs in Transparency. A plan is not zakat, and gives no right to tax relief.

## Plans

A plan runs for the period that you paid for, at the price shown before you pay. Cancelling lets it run to its end. Write to us about a payment or a refund. A purchase marked as a sandbox costs nothing and donates nothing.

## Fair play

Record only what you did on foot yourself. Do not pester other members, or use a name, photo or title that is offensive or not yours. We may take away an activity's points, remove such content, or suspend an account. You can block and report a member in the app, and write to us to dispute a decision.

## Your health, and prayer times

You run at your own risk. The training programs were written by an AI model and are not medical advice: ask a doctor if in doubt, above all while fasting. Distances come from GPS and can be wrong. Prayer times are calculated, and a phone can deliver a reminder late, so your mosque's table comes first.

Nothing here takes away your rights under the law.`,

  fr: `## Le service

Charity Run enregistre vos courses, marches et randonnées, et les transforme en points pour votre Maison. Un compte est personnel. Vous pouvez supprimer le vôtre à tout moment dans Profil.

## Points et dons

Une partie des revenus est reversée chaque mois ; les montants dépendent des revenus. Les points décident de la répartition de cette somme entre les Maisons. Ils ne l’augmentent pas et n’ont aucune valeur monétaire. Nous effectuons les dons et les publions, avec leurs justificatifs, dans Transparence. Un abonnement n’est pas une zakat et n’ouvre droit à aucune réduction d’impôt.

## Abonnements

Un abonnement court pendant la période payée, au prix affiché avant le paiement. Résilié, il se poursuit jusqu’à son terme. Écrivez-nous pour toute question de paiement ou de remboursement. Un achat signalé comme un test ne coûte rien et ne donne lieu à aucun don.

## Fair-play

N’enregistrez que ce que vous avez parcouru vous-même, à pied. N’importunez pas les autres membres, et n’utilisez pas de nom, de photo ou de titre offensant ou qui ne vous appartient pas. Nous pouvons retirer les points d’une activité, supprimer un tel contenu ou suspendre un compte. Vous pouvez bloquer et signaler un membre dans l’application, et nous écrire pour contester une décision.

## Votre santé et les heures de prière

Vous courez sous votre responsabilité. Les programmes d’entraînement ont été rédigés par un modèle d’IA et ne sont pas un avis médical : en cas de doute, consultez un médecin, surtout pendant le jeûne. Les distances proviennent du GPS et peuvent être inexactes. Les heures de prière sont calculées, et un téléphone peut délivrer un rappel en retard : le calendrier de votre mosquée fait foi.

Rien ici ne vous retire les droits que la loi vous accorde.`,
};
