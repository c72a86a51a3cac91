/** Names and terms that are far commoner in study notes than in the film subtitles counted. */
export const STUDY_WORDS =
  `god lord jesus christ spirit holy father messiah yahweh immanuel grace faith
  gospel scripture bible prayer pray sermon psalm verse chapter covenant kingdom salvation saviour
  savior redemption redeemer righteous righteousness justification justified sanctification
  glorification atonement propitiation reconciliation resurrection crucifixion incarnation
  ascension transfiguration repent repentance forgiveness mercy holiness obedience humility worship
  praise glory blessing blessed eternal disciple disciples discipleship apostle apostles prophet
  prophets prophecy parable parables beatitudes baptism communion fellowship stewardship tithe
  sabbath passover pentecost advent tabernacle temple altar priest sacrifice shepherd sin sinner
  sinners iniquity transgression idolatry temptation wilderness exile remnant commandment
  commandments torah epistle gentiles pharisees sadducees samaritan sovereign sovereignty providence
  predestination election perseverance intercession evangelism trinity theology doctrine faithful
  faithfulness steadfast abide anointed hallelujah amen agape shalom adam eve cain abel noah abraham
  abram sarah isaac rebekah jacob esau rachel leah joseph moses aaron miriam pharaoh caleb rahab
  gideon deborah samson naomi boaz hannah eli saul david goliath jonathan bathsheba absalom solomon
  elijah elisha ahab jezebel hezekiah josiah nebuchadnezzar mordecai melchizedek mary martha lazarus
  nicodemus zacchaeus herod pilate judas thomas andrew philip stephen paul barnabas silas cornelius
  apollos priscilla aquila satan israel israelites judah jerusalem zion bethlehem nazareth galilee
  capernaum samaria judea jordan jericho canaan egypt sinai eden babylon assyria nineveh gethsemane
  calvary golgotha emmaus damascus antioch corinth ephesus philippi rome`.split(/\s+/);
