from dev.seed import SEED_DRAWINGS, seed_database


def test_seeding_twice_lists_each_shared_drawing_once(app, create_member):
    for _ in range(2):
        with app.app_context():
            seed_database()
    drawings = create_member().get_items("/community")
    assert len(drawings) == len(SEED_DRAWINGS)
    assert all(drawing["thumbnailUrl"] and drawing["participantCount"] > 1 for drawing in drawings)
