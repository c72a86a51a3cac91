import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { DatabaseService } from './database.service';

const FOLDER = join(__dirname, '../../migrations');
const FILE_NAME = /^\d{4}_\w+\.sql$/;

/** Applies the numbered SQL files that the database lacks, all or none, before serving. */
@Injectable()
export class MigrationService implements OnModuleInit {
  private readonly logger = new Logger(MigrationService.name);

  constructor(private readonly database: DatabaseService) {}

  async onModuleInit() {
    const files = (await readdir(FOLDER)).filter((file) => FILE_NAME.test(file)).sort();
    await this.database.transaction(async (sql) => {
      // Servers that start together take turns.
      await sql("SELECT pg_advisory_xact_lock(hashtext('migrations'))");
      await sql('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
      const applied = await sql<{ name: string }>('SELECT name FROM migrations');
      for (const file of files) {
        if (applied.some(({ name }) => name === file)) continue;
        this.logger.log(`Applying ${file}`);
        await sql(await readFile(join(FOLDER, file), 'utf8'));
        await sql('INSERT INTO migrations (name) VALUES ($1)', [file]);
      }
    });
  }
}
