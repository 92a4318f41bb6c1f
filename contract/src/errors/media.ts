import type { ErrorDefinitions } from "./definition.ts";

export const mediaErrors = {
  file_missing: {
    status: 400,
    en: "Choose a file to upload",
    fr: "Choisissez un fichier à envoyer",
  },
  file_empty: { status: 400, en: "This file is empty", fr: "Ce fichier est vide" },
  file_damaged: {
    status: 400,
    en: "This file is damaged or incomplete. Export it again.",
    fr: "Ce fichier est endommagé ou incomplet. Exportez-le à nouveau.",
  },
  file_encrypted: {
    status: 400,
    en: "This file is encrypted. Export it without a password or copy protection.",
    fr: "Ce fichier est chiffré. Exportez-le sans mot de passe ni protection contre la copie.",
  },
  file_is_heic: {
    status: 415,
    en: "HEIC photos are not supported. Export this one as JPEG.",
    fr: "Les photos HEIC ne sont pas prises en charge. Exportez celle-ci en JPEG.",
  },
  file_is_video: {
    status: 415,
    en: "Video files are not supported. Publish the video on YouTube and paste its link.",
    fr: "Les fichiers vidéo ne sont pas pris en charge. Publiez la vidéo sur YouTube et collez son lien.",
  },
  file_type_unsupported: {
    status: 415,
    en: "This file type is not supported. Use JPEG, PNG, WebP, MP3, M4A, WAV or PDF.",
    fr: "Ce type de fichier n'est pas pris en charge. Utilisez JPEG, PNG, WebP, MP3, M4A, WAV ou PDF.",
  },
  audio_codec_unsupported: {
    status: 415,
    en: "This audio encoding is not supported on every phone. Export the file as MP3 or AAC.",
    fr: "Cet encodage audio n'est pas lisible sur tous les téléphones. Exportez le fichier en MP3 ou AAC.",
  },
  file_too_large: {
    status: 413,
    en: "This file exceeds the limit of {maxMegabytes} MB",
    fr: "Ce fichier dépasse la limite de {maxMegabytes} Mo",
  },
  image_too_large: {
    status: 413,
    en: "This image exceeds the limit of {maxMegapixels} megapixels",
    fr: "Cette image dépasse la limite de {maxMegapixels} mégapixels",
  },
  upload_images_only: {
    status: 403,
    en: "You can upload images only (JPEG, PNG or WebP)",
    fr: "Vous ne pouvez envoyer que des images (JPEG, PNG ou WebP)",
  },
  storage_full: {
    status: 507,
    en: "The server's disk is full. Tell the board, then try again.",
    fr: "Le disque du serveur est plein. Prévenez le bureau, puis réessayez.",
  },
  upload_expired: {
    status: 400,
    en: "This file is no longer on the server. Upload it again.",
    fr: "Ce fichier n'est plus sur le serveur. Envoyez-le à nouveau.",
  },
  image_required: {
    status: 400,
    en: "Choose an image (JPEG, PNG or WebP)",
    fr: "Choisissez une image (JPEG, PNG ou WebP)",
  },
  audio_required: {
    status: 400,
    en: "Choose an audio file (MP3, M4A or WAV)",
    fr: "Choisissez un fichier audio (MP3, M4A ou WAV)",
  },
  pdf_required: { status: 400, en: "Choose a PDF file", fr: "Choisissez un fichier PDF" },
  invalid_video_url: {
    status: 400,
    en: "Paste the link of a YouTube video",
    fr: "Collez le lien d'une vidéo YouTube",
  },
  signature_invalid: { status: 403, en: "This link is not valid", fr: "Ce lien n'est pas valide" },
  signature_expired: {
    status: 403,
    en: "This link has expired. Open it again from the app.",
    fr: "Ce lien a expiré. Rouvrez-le depuis l'application.",
  },
  precondition_failed: {
    status: 412,
    en: "This file has changed. Load it again.",
    fr: "Ce fichier a changé. Rechargez-le.",
  },
  range_not_satisfiable: {
    status: 416,
    en: "The requested range is outside the file",
    fr: "La plage demandée est en dehors du fichier",
  },
  passes_unavailable: {
    status: 409,
    en: "Wallet passes are not set up for this school",
    fr: "Les cartes Wallet ne sont pas configurées pour cette école",
  },
} as const satisfies ErrorDefinitions;
