/** A name, optionally followed by " | " and a nickname. Every person is fictional. */
export type RosterEntry = string;

export interface DemoDivision {
  name: string;
  averageHeightCm: number;
  /** The default is one undisputed champion. */
  title?: 'interim' | 'vacant';
  /** A rank that two fighters share. */
  tiedRank?: number;
  /** Best first. Those beyond rank 15 are unranked. */
  roster: RosterEntry[];
}

// prettier-ignore
export const DEMO_DIVISIONS: DemoDivision[] = [
  {
    name: 'Lightweight',
    averageHeightCm: 178,
    roster: [
      'Rui Moreira | O Farol', 'Emeka Okafor | The Long Road', 'Aslan Temirov | Steppe Wolf',
      'Declan Byrne | Last Orders', 'Mateo Quiroga | El Relojero', 'Ren Tanaka | Static',
      'Luka Horvat', 'Jonas Brandt | The Auditor', 'Cormac O’Riordan | Bog Oak', 'Idris Belkacem',
      'Tomáš Vondráček | Kladivo', 'Wesley Tuiasosopo', 'Andrés Villalobos | Lobo',
      'Kofi Ampofo | Gold Coast', 'Nils Hedlund', 'Darius Whitlock | Deadbolt', 'Yusuf Karataş',
      'Finlay Strachan | The Apprentice',
    ],
  },
  {
    name: 'Welterweight',
    averageHeightCm: 183,
    tiedRank: 7,
    roster: [
      'Samir Haddad | The Cedar', 'Oskar Lindqvist | Midwinter', 'Terrence Mabry | Overtime',
      'Davit Gelashvili', 'João Valadares | Trovão', 'Callum Prydderch | The Dragon',
      'Bakhtiyor Nazarov', 'Étienne Marchand | Le Boucher', 'Sione Vakalahi | Riptide',
      'Marek Żuławski', 'Thabo Maseko | Mamba', 'Enzo D’Amato | Vesuvio', 'Cole Hartigan',
      'Min-jae Seok | Cold Steel', 'Rasmus Kjær', 'Ignacio Arrieta | Pampero', 'Lewis Oyelaran',
    ],
  },
  {
    name: 'Featherweight',
    averageHeightCm: 174,
    roster: [
      'Caetano Ferreira | Navalha', 'Eoin Walsh | The Heron', 'Timur Akhmetzhanov',
      'Kaito Shirakawa | White River', 'Julián Ocampo | Picante', 'Marlon St. Hilaire | Calypso',
      'Artem Bondarchuk', 'Niko Saarinen | Sisu', 'Jericho Dalisay | Balisong', 'Gaël N’Diaye',
      'Brody Kessler | Buzzsaw', 'Levan Tsiklauri', 'Óscar Peñaranda | El Cóndor',
      'Harvey Ashworth', 'Rayan Mansouri | Sirocco', 'Piet van der Walt', 'Tevita Moala | Reef',
    ],
  },
  {
    name: 'Heavyweight',
    averageHeightCm: 193,
    title: 'interim',
    roster: [
      'Magnús Þórarinsson | The Glacier', 'Moussa Diallo | Baobab', 'Radosław Kowal | The Smith',
      'Grigor Petrov | Landslide', 'Isaiah Broussard | Big Easy', 'Manu Leota | High Tide',
      'Otávio dos Passos | Montanha', 'Henk Dijkstra', 'Chidi Nwachukwu | Thunderhead',
      'Branko Vuković', 'Wade Culpepper | Haymaker', 'Farhad Rostami | Pahlavan', 'Angus McAteer',
      'Serhat Öztürk | The Wall', 'Lazlo Bereczki', 'Dwight Fontaine | Freight', 'Ivo Kalniņš',
      'Tyrell Goodlow',
    ],
  },
  {
    name: 'Bantamweight',
    averageHeightCm: 169,
    roster: [
      'Emiliano Castro | Colibrí', 'Patrik Novák | The Wasp', 'Haruto Kishida | Flicker',
      'Zaur Magaramov', 'Dashiell Boone | Dash', 'Wellington Prates | Faísca', 'Rhys Cadogan',
      'Anurak Srisai | Monsoon', 'Baptiste Lefèvre', 'Nurlan Sadykov | Berkut', 'Micah Delacroix',
      'Seán O’Halloran | The Ferret', 'Bao Trinh', 'Lorenzo Bellandi | Stiletto', 'Amit Rathore',
      'Kwame Boadu | Quickstep', 'Łukasz Gołębiewski',
    ],
  },
  {
    name: 'Middleweight',
    averageHeightCm: 186,
    title: 'vacant',
    roster: [
      'Tunde Adeyemi | The Architect', 'Gareth Marsh | Ironside', 'Ruslan Dzagoev',
      'Matthias Grünewald | Timber', 'Heitor Albuquerque | Jaguar', 'Jamal Pettiford | Showtime',
      'Vojtěch Růžička', 'Hemi Parata | Taniwha', 'Anders Mølgaard', 'Karim Zerouali | Atlas',
      'Dominic Thibodeaux | Gator', 'Stelian Dragomir', 'Iñaki Etxeberria | Harri',
      'Clayton Rudd', 'Sipho Dlamini | The Spear', 'Aurelio Santangelo',
    ],
  },
  {
    name: "Women's Flyweight",
    averageHeightCm: 167,
    roster: [
      'Daria Volkova | Snow Leopard', 'Marisol Reyes | La Tormenta', 'Xiaowen Chen | Paper Crane',
      'Niamh O’Dwyer | Banshee', 'Taís Figueiró | Onça', 'Freya Halvorsen | Valkyrie',
      'Imani Caldwell', 'Agnieszka Wróbel | Sparrow', 'Leila Farahani', 'Manon Girardot | La Lame',
      'Kiri Waaka', 'Sloane Merritt | Closing Time', 'Aigerim Bekova', 'Chiara Montalto | Vespa',
      'Abena Owusu', 'Tereza Šimková', 'Harper Quill | Ink',
    ],
  },
  {
    name: "Women's Strawweight",
    averageHeightCm: 161,
    roster: [
      'Inês Duarte | A Fadista', 'Sakura Ito | Needle', 'Yaretzi Montoya | Obsidiana',
      'Bronwyn Teague', 'Ji-woo Baek | Firefly', 'Larissa Guimarães | Pimenta', 'Elif Aydoğan',
      'Maeve Sutcliffe | Mayhem', 'Pimchanok Rattana | Little Storm', 'Oksana Hrytsenko',
      'Zuri Kamau | Swift', 'Delphine Aubert', 'Carys Vaughan | Pocket Rocket', 'Noor El Amrani',
      'Tala Macaraeg | Bagyo', 'Sunniva Bråten', 'Josie Calloway',
    ],
  },
];

/** Athletes of the partner promotions, who have no division and no MMA record. */
// prettier-ignore
export const PARTNER_ROSTERS: Record<'kickboxing' | 'grappling', RosterEntry[]> = {
  kickboxing: [
    'Joris Veenstra | The Windmill', 'Ilyas Bouzid | Scimitar', 'Somchai Kaewkla', 'Takeru Onodera',
    'Mihai Cernat | The Count', 'Remy Pinas', 'Danilo Vasić | Sledge', 'Yannick Mbarga',
    'Eirik Solbakken | Northwind', 'Sergiu Plămădeală', 'Hamza Tahiri', 'Viktor Sandell | Shin Splint',
  ],
  grappling: [
    'Tiago Bittencourt | Polvo', 'Garrett Loomis | The Knot', 'Kenji Morishita', 'Ezra Lindenbaum',
    'Murilo Paixão | Sucuri', 'Lachlan Pryor | Heel Hook', 'Adam Wiśniowski', 'Shamil Gitinov',
    'Nicolás Echeverría | El Pulpo', 'Owen Tregear', 'Santeri Lehtola | Slow Burn', 'Keoni Kahale',
  ],
};
