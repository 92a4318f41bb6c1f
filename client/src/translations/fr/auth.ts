import type { auth as english } from "../en/auth";
import type { Translation } from "../translation";

export const auth: Translation<typeof english> = {
  welcome: "Bienvenue sur Foyer",
  introduction:
    "Les événements, la boutique et l'actualité de votre BDE. Connectez-vous avec un code envoyé à votre adresse de l'école.",
  email: "Adresse e-mail de l'école",
  emailExample: "nom@{{domain}}",
  sendCode: "Recevoir un code",
  terms: "Conditions d'utilisation",
  privacy: "Politique de confidentialité",
  checkInbox: "Consultez votre messagerie",
  codeSentTo: "Saisissez le code à 6 chiffres envoyé à",
  code: "Code de connexion",
  signIn: "Se connecter",
  signOut: "Se déconnecter",
  resend: "Envoyer un nouveau code",
  resendIn: "Nouveau code possible dans {{countdown}}",
  codeResent: "Un nouveau code est en route",
  setUpProfile: "Créez votre profil",
  profileIntroduction: "Le bureau voit qui vous êtes en scannant votre billet ou votre carte.",
  photo: "Photo",
  photoHint: "Affichée sur votre carte d'adhérent",
  name: "Prénom et nom",
  programme: "Formation",
  programmeExample: "Ingénierie, droit, design…",
  year: "Année d'études",
  yearHint: "1 si vous venez de commencer",
  continue: "Continuer",
};
