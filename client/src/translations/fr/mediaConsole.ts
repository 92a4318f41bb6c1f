import type { mediaConsole as english } from "../en/mediaConsole";
import type { Translation } from "../translation";

export const mediaConsole: Translation<typeof english> = {
  title: "Médias",
  search: "Rechercher un média",
  empty: "Aucun média",
  emptyHint: "Publiez un article, un épisode, un magazine ou une vidéo.",
  create: "Nouveau média",
  edit: "Modifier le média",
  scheduled: "Programmé",
  published: "Publié",
  publish: "Publier",
  schedule: "Programmer",
  deleteTitle: "Supprimer «\u00a0{{title}}\u00a0»\u00a0?",
  deleteMessage: "Les étudiants ne trouveront plus ce média. Cette action est définitive.",
  changeType: {
    title: "Changer de type\u00a0?",
    message:
      "Le fichier ou le lien sera retiré. Le titre, le texte et la couverture sont conservés.",
    confirm: "Changer",
  },
  fields: {
    title: "Titre",
    videoUrl: "Lien YouTube",
    videoUrlHint:
      "Dans YouTube, touchez Partager, puis Copier le lien. La vidéo doit être publique ou non répertoriée.",
    duration: "Durée en minutes",
    durationError: "Saisissez un nombre entier de 1 à {{maximum}}",
    cover: "Couverture",
    featured: "À la une",
    featuredHint: "Le dernier média à la une ouvre sa rubrique.",
    publishedAt: "Publication",
    publishedAtHint:
      "Laissez vide pour publier maintenant. Les étudiants sont prévenus à la mise en ligne.",
  },
  bodyLabels: { article: "Texte", podcast: "Notes de l'épisode", video: "Description" },
  bodyHints: {
    article: "Markdown, avec liens et tableaux. La légende d'une image s'écrit entre ses crochets.",
    podcast: "Facultatif. Les lignes comme «\u00a012:30 Se loger\u00a0» deviennent des chapitres.",
    video: "Facultatif",
  },
  coverHints: {
    article: "Facultatif",
    podcast: "Facultatif. À défaut, la pochette du fichier est utilisée.",
    magazine: "Facultatif. À défaut, la première page est utilisée.",
    video: "Facultatif",
  },
  file: {
    labels: { audio: "Fichier audio", pdf: "Fichier PDF" },
    hints: { audio: "MP3, M4A ou WAV, jusqu'à {{maximum}} Mo", pdf: "Jusqu'à {{maximum}} Mo" },
    choose: "Choisir un fichier",
    replace: "Remplacer le fichier",
    current: "Fichier actuel",
    cancel: "Annuler l'envoi",
    progress: "Envoi… {{percent}}\u00a0%",
    processing: "Vérification du fichier…",
  },
  editor: {
    write: "Écrire",
    preview: "Aperçu",
    emptyPreview: "Rien à afficher pour l'instant",
    insertImage: "Insérer une image",
    styles: {
      heading: "Intertitre",
      bold: "Gras",
      italic: "Italique",
      list: "Liste",
      quote: "Citation",
    },
  },
};
