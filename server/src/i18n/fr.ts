export const fr = {
  openApp: 'Ouvrir Palier',
  openPage: {
    title: 'Toute la vie de votre immeuble',
    intro: 'Ouvrez cette page sur le téléphone où Palier est installé.',
  },
  notifications: {
    footer: 'Vous pouvez désactiver ces e-mails dans les Réglages de Palier.',
    joinRequest: {
      title: '{{subject}} demande à rejoindre votre immeuble',
      body: 'Ouvrez Palier, puis Réglages et Membres, pour accepter ou refuser la demande.',
    },
    approved: {
      title: '{{subject}} : bienvenue !',
      body: 'Un admin a accepté votre demande. Ouvrez Palier pour faire connaissance avec vos voisins.',
    },
    rejected: {
      title: 'Votre demande pour rejoindre « {{subject}} » a été refusée',
      body: 'Si vous y habitez, parlez-en à un voisin et refaites une demande avec le code d’invitation.',
    },
    eventReminder: {
      title: 'Rappel : {{subject}}',
      body: 'Cet événement commence dans moins de 24 heures et vous avez prévu d’y participer.',
    },
    eventMoved: {
      title: 'Changement pour « {{subject}} »',
      body: 'L’horaire ou le lieu a changé. Ouvrez Palier pour en savoir plus.',
    },
    eventCancelled: {
      title: 'Événement annulé : {{subject}}',
      body: 'Vous aviez prévu d’y participer.',
    },
    notice: {
      title: '{{subject}} : avis aux résidents',
      body: 'Un admin a épinglé cet avis en haut du fil.',
    },
    unread: {
      title_one: 'Vous avez {{count}} message non lu sur Palier',
      title_many: 'Vous avez {{count}} messages non lus sur Palier',
      title_other: 'Vous avez {{count}} messages non lus sur Palier',
      body: 'Un voisin vous a écrit. Vous ne recevrez pas d’autre e-mail au sujet de vos messages avant d’avoir ouvert l’appli.',
    },
  },
  invite: {
    title: 'Vos voisins vous invitent sur Palier',
    intro:
      'Palier est une appli privée, réservée aux habitants de votre immeuble. Un admin de l’immeuble valide chaque demande.',
    codeHint:
      'Vous n’avez pas encore l’appli ? Installez-la, connectez-vous et saisissez ce code d’invitation :',
    getIosApp: 'Télécharger Palier pour iPhone',
    getAndroidApp: 'Télécharger Palier pour Android',
    askOperator: 'Demander l’appli à {{operatorName}}',
    promise: 'Gratuit. Sans mot de passe, sans publicité, sans traceurs.',
  },
  poster: {
    tagline: 'Nouvelles, événements et coups de main entre voisins du même immeuble.',
    code: 'Code d’invitation',
    scanStep: 'Scannez le code QR et installez l’appli Palier.',
    signInStep: 'Connectez-vous avec votre e-mail et saisissez le code d’invitation.',
    approvalStep: 'Un admin valide votre demande, et vous retrouvez vos voisins.',
  },
  signIn: {
    title: 'Connectez-vous à Palier',
    intro:
      'Ouvrez ce lien sur le téléphone où Palier est installé. Il est à usage unique et valable 30 minutes.',
    action: 'Se connecter',
    codeLabel: 'Vous lisez cet e-mail sur un autre appareil ? Saisissez ce code dans l’appli :',
    footer: 'Si vous n’êtes pas à l’origine de cette demande, vous pouvez ignorer cet e-mail.',
    pageIntro: 'Plus qu’un geste et vous y êtes.',
    pageFooter:
      'Vous n’êtes pas sur votre téléphone ? Saisissez dans l’appli le code à 8 chiffres reçu par e-mail.',
  },
  deletion: {
    title: 'Supprimer votre compte Palier',
    intro: 'Saisissez l’adresse e-mail de votre compte. Vous recevrez un lien de confirmation.',
    consequences:
      'Votre profil, votre adresse e-mail et vos photos sont effacés définitivement. Vos écrits restent, signés « Compte supprimé », sauf si vous choisissez de les supprimer aussi.',
    emailLabel: 'Adresse e-mail',
    sendLink: 'Recevoir le lien',
    sentTitle: 'Consultez votre boîte mail',
    sentIntro:
      'Nous vous avons envoyé un e-mail. Si un compte existe pour cette adresse, vous y trouverez un lien à usage unique, valable {{duration}}.',
    mailIntro:
      'Ouvrez ce lien pour supprimer votre compte. Il est à usage unique et valable {{duration}}. Rien n’est supprimé sans votre confirmation.',
    mailAction: 'Continuer',
    mailNoAccount:
      'Aucun compte Palier n’existe pour cette adresse : il n’y a donc rien à supprimer. Vous avez peut-être utilisé une autre adresse.',
    confirmTitle: 'Supprimer définitivement votre compte ?',
    confirmIntro: 'Le compte associé à {{email}} sera supprimé.',
    deleteContent: 'Supprimer aussi tout ce que j’ai écrit',
    confirm: 'Supprimer mon compte',
    doneTitle: 'Votre compte a été supprimé',
    doneIntro: 'Tous vos appareils sont déconnectés. Vous pouvez fermer cette page.',
  },
  errorPage: {
    invalidLink: {
      title: 'Ce lien ne fonctionne pas',
      body: 'Il est peut-être incomplet. Vérifiez que vous l’avez copié en entier, ou demandez-en un nouveau.',
    },
    expiredLink: {
      title: 'Ce lien n’est plus valable',
      body: 'Il a expiré ou a déjà servi. Demandez-en un nouveau.',
    },
    invalidEmail: {
      title: 'Vérifiez votre adresse e-mail',
      body: 'Cette adresse ne semble pas valide. Revenez en arrière pour la corriger.',
    },
    rateLimited: {
      title: 'Trop de tentatives',
      body: 'Veuillez réessayer dans une heure.',
    },
    mailUnavailable: {
      title: 'L’e-mail n’a pas pu être envoyé',
      body: 'Revenez en arrière et réessayez dans quelques minutes.',
    },
    unexpected: {
      title: 'Une erreur est survenue',
      body: 'Veuillez réessayer dans quelques minutes.',
    },
    contact: 'Contacter {{operatorName}}',
  },
  privacy: {
    title: 'Données personnelles',
    operator: {
      title: 'Qui est responsable',
      contact:
        '{{operatorName}} (l’opérateur) gère ce serveur Palier et est responsable du traitement de vos données. Contact : {{operatorEmail}}',
    },
    data: {
      title: 'Ce qui est enregistré',
      account:
        'Votre adresse e-mail, votre nom et votre appartement, nécessaires pour rejoindre un immeuble. S’y ajoutent vos adhésions, votre langue et vos réglages, ainsi que votre photo et votre présentation si vous en ajoutez.',
      content:
        'Vos publications, commentaires, messages, photos, réactions, réponses aux événements, votes, blocages et signalements, ainsi que le dernier message lu de chaque conversation. La localisation et les autres métadonnées sont retirées des photos.',
      technical:
        'Pour chaque appareil connecté : un identifiant aléatoire, son système et ses dates de connexion et de dernière utilisation. Palier ne garde les adresses IP qu’en mémoire vive, pour limiter les abus. L’appli conserve une copie des contenus récents sur votre téléphone.',
    },
    access: {
      title: 'Qui y a accès',
      neighbors:
        'Les résidents admis dans votre immeuble voient votre profil, vos publications, vos commentaires et les événements auxquels vous participez. Ils ne voient votre adresse e-mail que si vous choisissez de la montrer.',
      admins:
        'Quand vous demandez à rejoindre un immeuble, ses admins voient votre nom, votre photo, votre appartement, votre adresse e-mail et tout refus ou retrait antérieur. Ils voient aussi les signalements : leur auteur, leur motif et le texte signalé.',
      chats:
        'Dans l’appli, une conversation n’est visible que par vous et votre interlocuteur, sauf si l’un de vous signale un message. Les conversations ne sont pas chiffrées de bout en bout.',
      votes:
        'Les voisins et les admins ne voient que les totaux d’un sondage. Votre vote est enregistré avec votre compte.',
      operator:
        'L’opérateur peut consulter la base de données, conversations et votes compris, ainsi que toutes les photos. Son hébergeur et son fournisseur d’e-mail traitent des données pour son compte. Il n’y a ni publicité ni traceurs.',
    },
    purposes: {
      title: 'À quoi servent vos données',
      service:
        'À vous connecter, à vous mettre en relation avec vos voisins et à vous envoyer des notifications. La base légale est la fourniture du service que vous avez demandé (article 6.1.b du RGPD).',
      security:
        'À prévenir les abus, à traiter les signalements, à faire des sauvegardes et à garder lisibles les échanges de vos voisins. La base légale est l’intérêt légitime (article 6.1.f du RGPD).',
    },
    retention: {
      title: 'Durées de conservation',
      content:
        'Votre compte est conservé jusqu’à ce que vous le supprimiez. Ce que vous partagez reste jusqu’à sa suppression par vous ou par un admin, même si vous quittez l’immeuble. Un signalement est conservé jusqu’à son traitement par un admin.',
      deletion:
        'La suppression de votre compte efface aussitôt votre profil et votre adresse e-mail, et vos photos dans l’heure. Vos votes comptent toujours, sans lien avec vous. Vos écrits restent, signés « Compte supprimé », sauf si vous choisissez de les supprimer aussi.',
    },
    periods: {
      signInLink: 'Liens de connexion ou de suppression de compte : {{duration}}.',
      signInFailure: 'Saisies erronées d’un code de connexion : {{duration}}.',
      idleSession: 'Connexion d’un appareil : {{duration}} après sa dernière utilisation.',
      unattachedUpload: 'Photos envoyées mais jamais partagées : {{duration}}.',
      archivedBuilding:
        'Un immeuble et tout son contenu : {{duration}} après le départ du dernier résident.',
      backup: 'Sauvegardes, qui peuvent encore contenir des données supprimées : {{duration}}.',
    },
    rights: {
      title: 'Vos droits',
      selfService:
        'Dans l’appli, vous pouvez corriger votre profil, télécharger vos données et supprimer votre compte. Vous pouvez aussi le supprimer sans l’appli : {{deletionUrl}}',
      requests:
        'Vous disposez d’un droit d’accès, de rectification, d’effacement, de portabilité, de limitation et d’opposition. Écrivez à {{operatorEmail}}. Vous pouvez aussi adresser une réclamation à votre autorité de protection des données.',
    },
  },
};
