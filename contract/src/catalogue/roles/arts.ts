import type { RoleFamilies } from './entry';

export const arts: RoleFamilies = {
  'Writing and publishing': {
    Writer: {
      titles: 'author, screenwriter, scriptwriter, ghostwriter, Autor, écrivain, escritor',
      fields: 'writing',
      near: 'Editor, Journalist, Technical writer',
    },
    Journalist: {
      titles: `reporter, correspondent, columnist, news anchor/editor/writer/producer, staff/sports writer,
        periodista`,
      fields: 'journalism, news, Journalismus',
      near: 'Editor, Presenter',
    },
    Editor: {
      titles: `proofreader, copyeditor, subeditor, publisher, Redakteur, Lektor, rédacteur, redactor,
        copy chief, proof reader`,
      fields: 'editorial, publishing, Redaktion',
      near: 'Copywriter',
    },
    'Technical writer': {
      titles: `technical author/editor/communicator, medical/science/scientific/proposal writer,
        documentation specialist/engineer, information developer, technischer Redakteur,
        rédacteur technique, developer advocate, developer relations`,
      fields: 'technical writing',
      vague: 'documentation',
      near: 'Editor',
    },
    Translator: {
      titles: 'interpreter, linguist, Übersetzer, Dolmetscher, traducteur, interprète, traductor',
      fields: 'translation, localization, localisation',
    },
  },
  'Film, sound and stage': {
    'Video editor': {
      titles: `videographer, film editor, cinematographer, filmmaker, camera operator, cameraman,
        director of photography, colorist, Videograf, vidéaste, monteur vidéo`,
      fields: 'video editing/production, post production, videography',
      vague: 'video, multimedia',
      near: 'Producer, Photographer',
    },
    Producer: {
      titles: `video/film/TV/television/radio/podcast/creative/executive producer, film/casting director,
        production assistant/coordinator, Produzent, Regisseur, réalisateur, producteur, productor,
        media/multimedia/line/associate/digital producer`,
      fields: 'film, television, broadcast',
      vague: 'producer, media, TV, entertainment',
    },
    Photographer: {
      titles: 'photojournalist, retoucher, photo editor, Fotograf, photographe',
      fields: 'photography',
      vague: 'photo',
    },
    'Sound engineer': {
      titles: `audio/sound/recording/mixing/broadcast/AV/lighting/stage engineer/technician,
        sound designer, music producer, stagehand, stage manager, Tontechniker, Veranstaltungstechniker,
        ingénieur du son`,
      fields: 'audiovisual, audio visual',
      vague: 'audio',
      near: 'Musician',
    },
    Presenter: {
      titles: 'announcer, broadcaster, radio/TV/podcast host, DJ, présentateur, locutor',
      near: 'Actor',
    },
  },
  'Performing and fine arts': {
    Artist: {
      titles: 'fine/visual/tattoo artist, sculptor, ceramicist, Künstler',
      fields: 'fine art',
      vague: 'artist, art, arts',
    },
    Musician: {
      titles: 'singer, composer, songwriter, pianist, guitarist, vocalist, organist, Musiker, musicien',
      vague: 'music',
    },
    Actor: {
      titles: `actress, performer, dancer, choreographer, entertainer, voice over, fashion model,
        Schauspieler, Tänzer, acteur, comédien, actriz`,
      fields: 'theatre, theater, performing arts',
    },
  },
};
