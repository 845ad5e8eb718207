import type { StopRequest } from "@tallyway/domain/transports/transportRequest";

export type Site = Pick<StopRequest, "company_name" | "address" | "instructions"> & {
  lat: number;
  lng: number;
};

/** Fictional companies at approximate locations. */
export const SITES = {
  antwerp: {
    company_name: "Scheldt Ceramics Plant",
    address: "Noorderlaan 127, 2030 Antwerp",
    lat: 51.2637,
    lng: 4.4163,
    instructions: "Report at gate 2. Safety shoes and vest required.",
  },
  duisburg: {
    company_name: "Rhine Building Supplies",
    address: "Am Blumenkampshof 8, 47059 Duisburg",
    lat: 51.4441,
    lng: 6.7387,
    instructions: "Dock 14, rear unloading only.",
  },
  eindhoven: {
    company_name: "Brabant Tile Centre",
    address: "Hurksestraat 19, 5652 Eindhoven",
    lat: 51.4312,
    lng: 5.4405,
  },
  venlo: {
    company_name: "Trade Port Warehouse",
    address: "Columbusweg 31, 5928 Venlo",
    lat: 51.3979,
    lng: 6.1015,
  },
  rotterdam: {
    company_name: "Waalhaven Depot",
    address: "Waalhaven Zuidzijde 21, 3089 Rotterdam",
    lat: 51.8762,
    lng: 4.4361,
  },
  ghent: {
    company_name: "Lys Bathrooms",
    address: "Port Arthurlaan 40, 9000 Ghent",
    lat: 51.0775,
    lng: 3.7372,
  },
  cologne: {
    company_name: "Niehl Cash and Carry",
    address: "Geestemünder Straße 2, 50735 Cologne",
    lat: 51.0022,
    lng: 6.9452,
  },
  liege: {
    company_name: "Meuse Beverages Bottling",
    address: "Rue de Milmort 690, 4040 Herstal",
    lat: 50.6846,
    lng: 5.6102,
  },
  lille: {
    company_name: "Deûle Distribution",
    address: "Rue du Mont de Sainghin 5, 59273 Fretin",
    lat: 50.5803,
    lng: 3.1357,
  },
} satisfies Record<string, Site>;
