/** Model-written, and read by no lawyer. It must stay true of the tables in `db/schema/`. */
export const PRIVACY = {
  en: `## What we store, and why

We store what the app needs in order to work for you:

- **Your account:** your email address or Apple identifier, username, name, photo, privacy choice, and the Houses that you have belonged to.
- **Your activities:** the route, times, time zone, distance, climb, splits, type, title and points of each one that you save.
- **Other members:** your friend requests, friends, cheers, blocks and reports.
- **Plans and training:** your plan periods, their payment references and your progress in programs. We hold no card or bank details.
- **Signing in:** scrambled copies of your codes and sessions, with their dates and counts of attempts. Your network address is used to limit abuse.

## What stays on your device

Reminder settings, your mosque's times and the place used for prayer times never reach us. Neither does a recording until you save it. The app and the website keep your session and a copy of your data on the device. They carry no advertising and no analytics.

## Who sees what

- Your routes are shown to you alone, unless you share a story or a file. They are stored in our database, and no page of our back office shows them.
- Members see your name, photo, House and monthly points. With a private profile, only your friends do. Friends also see your activities, without their routes.
- Our staff see your account, your activities without their routes, and reports. What they change is logged.
- Published donations hold totals for each House, and nothing about you.

## Other companies

Our hosting provider holds the database. Our mail provider receives your address to deliver codes. On a phone, Mapbox supplies the map, so it sees your network address and the area shown. Apple takes part if you sign in with it, and a payment provider if you follow a payment link. Your device's own voice service reads out spoken cues. We sell no data.

## How long, and your rights

We keep your data until you delete it. In Profile you can correct it, download all of it, or delete your account. Deletion removes your account and activities at once. Three things stay, without your name or address: the donations that your plan brought, our staff's log, and a scrambled copy of your sessions, by which your other devices learn to clear themselves. Backups made earlier hold your data until they are deleted.

Write to us to use any other right that you have over your data. You can also complain to your data protection authority.`,

  fr: `## Ce que nous conservons, et pourquoi

Nous conservons ce dont l’application a besoin pour fonctionner :

- **Votre compte :** adresse e-mail ou identifiant Apple, pseudo, nom, photo, choix de confidentialité et Maisons auxquelles vous avez appartenu.
- **Vos activités :** parcours, horaires, fuseau horaire, distance, dénivelé, temps par kilomètre, type, titre et points de chaque activité enregistrée.
- **Les autres membres :** vos demandes d’ami, amis, encouragements, blocages et signalements.
- **Abonnements et entraînement :** vos périodes d’abonnement, leurs références de paiement et votre progression dans les programmes. Nous ne détenons aucune coordonnée bancaire.
- **La connexion :** des empreintes de vos codes et de vos sessions, avec leurs dates et le nombre d’essais. Votre adresse réseau sert à limiter les abus.

## Ce qui reste sur votre appareil

Les réglages des rappels, les horaires de votre mosquée et le lieu utilisé pour les heures de prière ne nous parviennent jamais. Une activité ne nous parvient que si vous l’enregistrez. L’application et le site gardent sur l’appareil votre session et une copie de vos données. Ils ne contiennent ni publicité ni mesure d’audience.

## Qui voit quoi

- Vos parcours ne sont montrés qu’à vous, sauf si vous partagez une story ou un fichier. Ils sont conservés dans notre base de données, et aucune page de notre outil de gestion ne les affiche.
- Les membres voient votre nom, votre photo, votre Maison et vos points du mois. Avec un profil privé, seuls vos amis les voient. Vos amis voient aussi vos activités, sans leur parcours.
- Notre équipe voit votre compte, vos activités sans leur parcours, et les signalements. Ses modifications sont consignées.
- Les dons publiés contiennent des totaux par Maison, et rien qui vous concerne.

## Les autres entreprises

Notre hébergeur détient la base de données. Notre service de messagerie reçoit votre adresse pour envoyer les codes. Sur un téléphone, Mapbox fournit la carte et voit donc votre adresse réseau et la zone affichée. Apple intervient si vous l’utilisez pour vous connecter, et un prestataire de paiement si vous suivez un lien de paiement. Les annonces vocales sont lues par le service vocal de votre appareil. Nous ne vendons aucune donnée.

## Durée de conservation et droits

Nous conservons vos données jusqu’à ce que vous les supprimiez. Dans Profil, vous pouvez les corriger, toutes les télécharger ou supprimer votre compte. La suppression efface aussitôt le compte et les activités. Trois éléments subsistent, sans votre nom ni votre adresse : les dons issus de votre abonnement, le journal de notre équipe et l’empreinte de vos sessions, qui permet à vos autres appareils d’effacer vos données. Les sauvegardes antérieures contiennent vos données jusqu’à leur suppression.

Écrivez-nous pour exercer tout autre droit sur vos données. Vous pouvez aussi saisir votre autorité de protection des données.`,
};
