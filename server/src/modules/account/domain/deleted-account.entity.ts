import { Entity, PrimaryColumn } from 'typeorm';

/** All that is left of an account. It lets a device that still holds the account's designs learn of the deletion. */
@Entity('deleted_accounts')
export class DeletedAccountRow {
  @PrimaryColumn('text') idHash!: string;
}
