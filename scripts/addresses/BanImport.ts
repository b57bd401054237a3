import {existsSync, mkdirSync, renameSync, rmSync} from 'node:fs';
import path from 'node:path';

import {type CommuneRecord, loadCommunes} from '@functions/addresses/data/loadCommunes';
import {getStreetsDirectory} from '@functions/addresses/data/streetFiles';
import {findTerritory} from '@sillage/domain/geo/territories';

import type {BanRow} from './banRow';
import {DepartmentStreets} from './DepartmentStreets';
import {ImportError} from './ImportError';
import {readBanFile} from './readBanFile';

const PROGRESS_INTERVAL_ROWS = 50_000;

/** Some rows repeat a technical house number in the street's name: "204Z2 Rue Lecourbe". */
const HOUSE_NUMBER_PREFIX = /^\d+[a-z]?[A-Z]\d+ /;

/** BAN lists addresses under their arrondissement, and search under their city. */
const CITY_CODES = [
  {arrondissementCodes: /^751\d\d$/, inseeCode: '75056'},
  {arrondissementCodes: /^6938\d$/, inseeCode: '69123'},
  {arrondissementCodes: /^132\d\d$/, inseeCode: '13055'},
];

interface ImportSummary {
  departmentCodes: string[];
  addressCount: number;
  /** Rows with no coordinates. */
  unlocatedRowCount: number;
  /** Codes that are not in `communes.json`. Their rows are left out. */
  unknownInseeCodes: Set<string>;
}

/**
 * One run of the import. It writes to a staging directory, and replaces the departments that it
 * read only once every file has been read without an error.
 */
export class BanImport {
  private readonly communesByCode: Map<string, CommuneRecord>;
  private readonly streetsDirectory: string;
  private readonly stagingDirectory: string;
  private department: DepartmentStreets | undefined;
  private readonly summary: ImportSummary = {
    departmentCodes: [],
    addressCount: 0,
    unlocatedRowCount: 0,
    unknownInseeCodes: new Set(),
  };

  constructor(
    dataDirectory: string,
    private readonly reportProgress: (message: string) => void,
  ) {
    const communes = loadCommunes(dataDirectory);
    this.communesByCode = new Map(communes.map((commune) => [commune.inseeCode, commune]));
    this.streetsDirectory = getStreetsDirectory(dataDirectory);
    this.stagingDirectory = path.join(this.streetsDirectory, '.staging');
  }

  async importFiles(filePaths: string[]): Promise<ImportSummary> {
    rmSync(this.stagingDirectory, {recursive: true, force: true});
    mkdirSync(this.stagingDirectory, {recursive: true});
    try {
      for (const filePath of filePaths) {
        await this.stageFile(filePath);
      }
      this.summary.departmentCodes.forEach((code) => this.publishDepartment(code));
      return this.summary;
    } finally {
      rmSync(this.stagingDirectory, {recursive: true, force: true});
    }
  }

  private async stageFile(filePath: string): Promise<void> {
    const previousAddressCount = this.summary.addressCount;
    let rowCount = 0;
    await readBanFile(filePath, (row) => {
      this.addRow(row);
      rowCount++;
      if (rowCount % PROGRESS_INTERVAL_ROWS === 0) {
        this.reportProgress(`${filePath}: ${rowCount} rows…`);
      }
    });
    if (this.summary.addressCount === previousAddressCount) {
      const reason = `none of its ${rowCount} rows has coordinates and a known code_insee`;
      throw new ImportError(filePath, undefined, rowCount === 0 ? 'holds no addresses' : reason);
    }
    this.stageDepartment();
    this.reportProgress(`${filePath}: ${rowCount} rows read`);
  }

  private addRow(row: BanRow): void {
    const {lat, lon} = row;
    const city = CITY_CODES.find(({arrondissementCodes}) =>
      arrondissementCodes.test(row.code_insee),
    );
    const commune = this.communesByCode.get(city?.inseeCode ?? row.code_insee);
    if (!commune) {
      this.summary.unknownInseeCodes.add(row.code_insee);
      return;
    }
    if (lat === null || lon === null) {
      this.summary.unlocatedRowCount++;
      return;
    }
    if (!findTerritory({lat, lon})) {
      throw new Error(`lat (${lat}) and lon (${lon}) are outside France`);
    }
    this.getDepartment(commune.departmentCode).addAddress({
      inseeCode: commune.inseeCode,
      formerInseeCode: row.code_insee_ancienne_commune,
      streetName: row.nom_voie.replace(HOUSE_NUMBER_PREFIX, ''),
      postcode: row.code_postal,
      houseNumber: `${row.numero}${row.rep}`,
      lat,
      lon,
    });
    this.summary.addressCount++;
  }

  private getDepartment(departmentCode: string): DepartmentStreets {
    if (this.department?.departmentCode !== departmentCode) {
      if (this.summary.departmentCodes.includes(departmentCode)) {
        throw new Error(
          `department ${departmentCode} was already read. ` +
            'The rows of a department must be consecutive, in one file: sort by code_insee',
        );
      }
      this.stageDepartment();
      this.department = new DepartmentStreets(departmentCode);
      this.summary.departmentCodes.push(departmentCode);
    }
    return this.department;
  }

  private stageDepartment(): void {
    this.department?.writeFiles(this.stagingDirectory);
    this.department = undefined;
  }

  /** Renames only, so that search never finds a department half written or half deleted. */
  private publishDepartment(departmentCode: string): void {
    const directory = path.join(this.streetsDirectory, departmentCode);
    if (existsSync(directory)) {
      renameSync(directory, path.join(this.stagingDirectory, `${departmentCode}.replaced`));
    }
    renameSync(path.join(this.stagingDirectory, departmentCode), directory);
  }
}
