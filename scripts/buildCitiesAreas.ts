// What people type after a town's name and GeoNames' city file lacks.

/** GeoNames numbers these provinces and states; addresses use letters. */
export const PROVINCE_CODES: Record<string, string> = {
  'AU.01': 'ACT', 'AU.02': 'NSW', 'AU.03': 'NT', 'AU.04': 'QLD', 'AU.05': 'SA', 'AU.06': 'TAS', 'AU.07': 'VIC',
  'AU.08': 'WA', 'CA.01': 'AB', 'CA.02': 'BC', 'CA.03': 'MB', 'CA.04': 'NB', 'CA.05': 'NL', 'CA.07': 'NS',
  'CA.08': 'ON', 'CA.09': 'PE', 'CA.10': 'QC', 'CA.11': 'SK', 'CA.12': 'YT', 'CA.13': 'NT', 'CA.14': 'NU',
}; // prettier-ignore

/** GeoNames files England's large towns under their borough, and skips these counties. */
export const METROPOLITAN_COUNTIES: Record<string, string[]> = {
  'Greater Manchester': ['Bolton', 'Bury', 'Manchester', 'Oldham', 'Rochdale', 'Salford', 'Stockport', 'Tameside', 'Trafford', 'Wigan'],
  Merseyside: ['Knowsley', 'Liverpool', 'Sefton', 'St. Helens', 'Wirral'],
  'South Yorkshire': ['Barnsley', 'Doncaster', 'Rotherham', 'Sheffield'],
  'Tyne and Wear': ['Gateshead', 'Newcastle upon Tyne', 'North Tyneside', 'South Tyneside', 'Sunderland'],
  'West Midlands': ['Birmingham', 'Coventry', 'Dudley', 'Sandwell', 'Solihull', 'Walsall', 'Wolverhampton'],
  'West Yorkshire': ['Bradford', 'Calderdale', 'Kirklees', 'Leeds', 'Wakefield'],
}; // prettier-ignore

/** The first digits of French postcodes in what GeoNames lists as other countries. */
export const OVERSEAS_DEPARTMENTS: Record<string, string> = {
  GP: '971',
  MQ: '972',
  GF: '973',
  RE: '974',
  YT: '976',
};

/** The letters that begin British postcodes, under the town that they are named for. */
export const POST_TOWNS: Record<string, string> = {
  Aberdeen: 'ab', 'St Albans': 'al', Birmingham: 'b', Bath: 'ba', Blackburn: 'bb', Bradford: 'bd',
  Bournemouth: 'bh', Bolton: 'bl', Brighton: 'bn', Bristol: 'bs', Belfast: 'bt', Carlisle: 'ca', Cambridge: 'cb',
  Cardiff: 'cf', Chester: 'ch', Chelmsford: 'cm', Colchester: 'co', Croydon: 'cr', Canterbury: 'ct',
  Coventry: 'cv', Crewe: 'cw', Dartford: 'da', Dundee: 'dd', Derby: 'de', Dumfries: 'dg', Durham: 'dh',
  Darlington: 'dl', Doncaster: 'dn', Dorchester: 'dt', Dudley: 'dy', Edinburgh: 'eh', Exeter: 'ex', Falkirk: 'fk',
  Blackpool: 'fy', Glasgow: 'g', Gloucester: 'gl', Guildford: 'gu', Huddersfield: 'hd', Harrogate: 'hg',
  'Hemel Hempstead': 'hp', Hereford: 'hr', 'Kingston upon Hull': 'hu', Halifax: 'hx', Ipswich: 'ip',
  Inverness: 'iv', Kilmarnock: 'ka', Kirkcaldy: 'ky', Liverpool: 'l', Lancaster: 'la', Leicester: 'le',
  Llandudno: 'll', Lincoln: 'ln', Leeds: 'ls', Luton: 'lu', Manchester: 'm', Rochester: 'me',
  'Milton Keynes': 'mk', Motherwell: 'ml', 'Newcastle upon Tyne': 'ne', Nottingham: 'ng', Northampton: 'nn',
  Newport: 'np', Norwich: 'nr', Oldham: 'ol', Oxford: 'ox', Paisley: 'pa', Peterborough: 'pe', Perth: 'ph',
  Plymouth: 'pl', Portsmouth: 'po', Preston: 'pr', Reading: 'rg', Redhill: 'rh', Sheffield: 's', Swansea: 'sa',
  Stevenage: 'sg', Stockport: 'sk', Slough: 'sl', Swindon: 'sn', Southampton: 'so', Salisbury: 'sp',
  Sunderland: 'sr', 'Southend-on-Sea': 'ss', 'Stoke-on-Trent': 'st', Shrewsbury: 'sy', Taunton: 'ta',
  Telford: 'tf', Tonbridge: 'tn', Torquay: 'tq', Truro: 'tr', Middlesbrough: 'ts', Warrington: 'wa',
  Watford: 'wd', Wakefield: 'wf', Wigan: 'wn', Worcester: 'wr', Walsall: 'ws', Wolverhampton: 'wv', York: 'yo',
  London: 'br e ec en ha ig kt n nw rm se sm sw tw ub w wc',
}; // prettier-ignore
