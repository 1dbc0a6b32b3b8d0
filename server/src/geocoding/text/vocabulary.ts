// Each comma-separated group lists words that stand for each other: a full form, its translations
// in bilingual cities, and its abbreviations. A word may be in several groups.

export const STREET_TYPES = `
  street st str, avenue avenida avinguda ave av avda avgda, road rd, drive dr, lane ln, way wy,
  boulevard bulevar bulevard bulvarı blvd bd boul blv bulv, court ct, square sq, terrace ter terr,
  place plaza plaça pl plz pza pça, alley aly, circle cir, crescent cres, close cl, gardens gdns,
  highway hwy, parkway pkwy, trail trl,
  straße str, weg, gasse, platz pl, allee allé, damm, ufer,
  straat str, laan ln, plein pln, gracht gr, kade,
  gade, vej, plads pl, stræde str, gatan gata, vägen väg veien vei, katu, tie, kuja,
  rue r, chemin ch, impasse imp, quai, route rte, cours, faubourg fbg fg,
  carrer calle c cl cr, passeig paseo pg pso, passatge pasaje passage ptge pje psje,
  carretera ctra, rambla ramblas rambles rbla, ronda rda, camí camino, travessera travesía travessa trav tv,
  via v, viale vle, piazza pza pzza, piazzale ple, corso cso, vicolo, largo lgo,
  rua r, praça pç pça, alameda al, estrada estr, rodovia rod, strada str, bulevardul bd,
  ulica ulice ul, aleja aleje al, plac pl, osiedle os, náměstí nám, třída tř, nábřeží nábř,
  utca u, körút krt, caddesi cadde cad cd, sokak sokağı sok sk, mahallesi mah mh, jalan jl jln,
  улица вулиця ул вул, переулок провулок пер пров, проспект просп пр пркт, проезд пр прд,
  бульвар бул бр, набережная наб, площадь площа пл, шоссе ш, тупик туп,
  οδός οδ, λεωφόρος λεωφ λ, πλατεία πλ, ถนน ถ, ซอย ซ, 路, 街, đường, phố,
  شارع ش, طريق, ميدان, רחוב רח, שדרות שד`;

/** Street types with which most street names of some cities begin. */
export const LEADING_STREET_TYPES =
  'carrer calle, rue, rua, via, strada, jalan, улица вулиця ул вул';

/** Words that tell apart streets of one name, and that riders abbreviate or omit. */
export const QUALIFIERS = `
  north n, south s, east e, west w, northwest nw, northeast ne, southwest sw, southeast se,
  saint st, sainte ste, sankt st skt sct, sint st, sant san st s, santo são s, santa sta,
  doctor doktor docteur doutor dr, professor profesor prof, general gen gral, mount mt, fort ft,
  świętego świętej św, gammel gl,
  большой бол б, большая бол б, малый мал м, малая мал м, верхний верх в, верхняя верх в,
  нижний ниж н, нижняя ниж н, средний ср, средняя ср, αγίου αγ, αγίας αγ`;

/** Articles and prepositions, with or without which a name is the same street. */
export const ARTICLES = `
  the, of, and, de, del, dels, des, du, di, da, do, das, dos, dei, della, delle, degli,
  el, els, la, las, le, les, los, en, van`;

/** Words beside a number: ordinal endings, and the labels of the parts of a house number. */
export const NUMBER_AFFIXES = `
  th, nd, er, ème, ый, ой, ая, й, я, no nr num número, bis,
  дом д, корпус корп к, строение стр с, владение вл, город г`;

/** Ordinary words of a name that have a common abbreviation. */
export const ABBREVIATED_NOUNS = `
  hauptbahnhof hbf, bahnhof bhf bf, station stn, center centre ctr, junior jr, heights hts`;

/** What riders add to the name of a railway or metro station. */
export const STATION_WORDS = `
  station metro subway bahnhof gare estación estação stazione dworzec stacja nádraží istasyonu
  станция метро вокзал σταθμός 駅 站 역 สถานี محطة`;

/** Street types that some languages join to the name, as in "Römerstraße". */
export const COMPOUND_SUFFIXES = `
  straße str weg gasse platz allee allé damm ufer straat laan plein gracht kade
  gade vej plads stræde boulevard gatan gata vägen veien katu tie kuja`;

/** Each group is a number in words, then the same number in digits. */
export const NUMERALS = `
  first 1st, second 2nd, third 3rd, fourth 4th, fifth 5th, sixth 6th, seventh 7th, eighth 8th,
  ninth 9th, tenth 10th, eleventh 11th, twelfth 12th, eerste 1e, tweede 2e, derde 3e`;
