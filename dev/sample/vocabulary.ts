// Every act, album and label here is made up.

function splitList(list: string): string[] {
  return list.split(/,\s+/);
}

export const ARTISTS = splitList(`Harbour Lights, Amber Quartet, The Pylons, Basalt, Cinder Choir,
  Delta Nine, Écho Fauve, Field Notes, Glasshouse, Hollow Coast, Ivory Motel, Juniper Sound,
  Kite Season, The Lanterns, Marble Arcade, Northern Relay, Øresund Trio, Paper Tigers Club,
  Quiet Engines, Radio Almanac, Saltwater Five, The Tidelines, Umber, Velvet Atlas, Winter Parade,
  Yellow Signal, Zinc Orchestra, 4th Avenue Brass, Copper Canyon, Moth Cinema`);

export const TITLE_OPENINGS = splitList(`Slow, Night, Static, Low, Riverside, Paper, Signal, Golden,
  Distant, Electric, Quiet, Midnight, Blue, Open, Second, Northern, Hidden, Summer, Silver, Last,
  Morning, Wild, Neon, Early, Velvet, Broken, Endless, Little, Coastal, Winter`);

export const TITLE_ENDINGS = splitList(`Tide, Ferry, Bloom, Orbit, Dub, Maps, Fires, Hour, Streets,
  Garden, Weather, Lines, Rooms, Letters, Motion, Season, Harbour, Echoes, Light, Station, Waltz,
  Drive, Mirrors, Postcards, Horizon, Parade, Rain, Stories, Windows, Currents`);

export const GENRES = splitList(`Rock, Jazz, Soul, Electronic, Folk, Reggae, Funk, Pop, Ambient,
  Blues, Hip Hop, Classical, Latin, Punk`);

export const LABELS = splitList('Meridian, Northbound, Blue Lantern, Tidal Wax, Parlour, Ochre');
